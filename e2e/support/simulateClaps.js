/** Makes the simulated microphone hear a noise burst `delayMs` after every scheduled click. */
function simulateClaps(delayMs) {
  const CLAP_SAMPLE_COUNT = 400;
  const clapPositions = [];
  let position = 0;

  function generateSample() {
    position += 1;
    const isClap = clapPositions.some(
      start => position >= start && position < start + CLAP_SAMPLE_COUNT,
    );
    return isClap ? 0.3 * Math.sin(position * position) : 0;
  }

  const {start} = AudioBufferSourceNode.prototype;
  AudioBufferSourceNode.prototype.start = function (startS) {
    const {currentTime, sampleRate} = this.context;
    const clapDelayS = startS - currentTime + delayMs / 1000;
    clapPositions.push(position + clapDelayS * sampleRate);
    window.preview.input.setSource(length =>
      Float32Array.from({length}, generateSample),
    );
    start.call(this, startS);
  };
}

module.exports = {simulateClaps};
