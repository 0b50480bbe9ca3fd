// Posts the time of the first loud sample after each 10 ms of silence.
const ONSET_PROCESSOR_SOURCE = `
registerProcessor('onsets', class extends AudioWorkletProcessor {
  lastLoudFrame = -Infinity;
  process([[samples = []]]) {
    samples.forEach((sample, index) => {
      if (Math.abs(sample) > 0.05) {
        const frame = currentFrame + index;
        if (frame - this.lastLoudFrame > sampleRate / 100) {
          this.port.postMessage((1000 * frame) / sampleRate);
        }
        this.lastLoudFrame = frame;
      }
    });
    return true;
  }
});`;

/**
 * Routes the app's sound into an AudioWorklet that finds onsets in the rendered samples.
 * @returns {Promise<() => Promise<number[]>>} Reads the onsets so far, in ms from the first.
 */
async function recordOutputOnsets(page) {
  await page.evaluate(async source => {
    const {audioSession} = window.preview.services;
    const context = await audioSession.activate('playback');
    await context.audioWorklet.addModule(
      URL.createObjectURL(new Blob([source], {type: 'text/javascript'})),
    );
    const node = new AudioWorkletNode(context, 'onsets');
    node.connect(context.destination);
    Object.defineProperty(context, 'destination', {value: node});
    window.onsetsMs = [];
    node.port.onmessage = ({data}) => window.onsetsMs.push(data);
  }, ONSET_PROCESSOR_SOURCE);

  return () =>
    page.evaluate(() =>
      window.onsetsMs.map(timeMs => timeMs - window.onsetsMs[0]),
    );
}

module.exports = {recordOutputOnsets};
