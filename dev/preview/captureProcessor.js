// Four render quanta.
const CHUNK_SAMPLE_COUNT = 512;

/** Posts the input's samples to the main thread until it receives a message. */
class CaptureProcessor extends AudioWorkletProcessor {
  chunk = new Float32Array(CHUNK_SAMPLE_COUNT);
  filledCount = 0;
  isRunning = true;

  constructor() {
    super();
    this.port.onmessage = () => {
      this.isRunning = false;
    };
  }

  process([[samples]]) {
    if (samples) {
      this.chunk.set(samples, this.filledCount);
      this.filledCount =
        (this.filledCount + samples.length) % CHUNK_SAMPLE_COUNT;
      if (this.filledCount === 0) {
        this.port.postMessage(this.chunk);
      }
    }
    return this.isRunning;
  }
}

registerProcessor('capture', CaptureProcessor);
