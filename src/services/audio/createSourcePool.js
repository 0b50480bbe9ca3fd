const STOP_FADE_S = 0.02;

/**
 * Holds scheduled source nodes until they end, since the phone's audio library requires a live
 * reference, and lets them all be stopped together without a click.
 * @param {AudioContext} context
 * @returns {{
 *   output: AudioNode,
 *   play: (source: AudioScheduledSourceNode, startS: number, endS: number) => void,
 *   stopAll: () => void,
 * }} Connect each source to `output` before `play`. The pool is unusable after `stopAll`.
 */
export function createSourcePool(context) {
  const output = context.createGain();
  output.connect(context.destination);
  let entries = [];

  return {
    output,

    play(source, startS, endS) {
      source.start(startS);
      source.stop(endS);
      const nowS = context.currentTime;
      entries = entries.filter(entry => entry.endS > nowS);
      entries.push({source, endS});
    },

    stopAll() {
      const nowS = context.currentTime;
      output.gain.setValueAtTime(1, nowS);
      output.gain.linearRampToValueAtTime(0, nowS + STOP_FADE_S);
      entries
        .filter(({endS}) => endS > nowS + STOP_FADE_S)
        .forEach(({source}) => source.stop(nowS + STOP_FADE_S));
      entries = [];
    },
  };
}
