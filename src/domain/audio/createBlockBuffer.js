/**
 * Regroups chunks of any length into blocks of `blockSampleCount` samples.
 * @param {number} blockSampleCount
 * @param {(block: Float32Array) => void} onBlock The block is reused after the call returns.
 * @returns {(samples: Float32Array) => void}
 */
export function createBlockBuffer(blockSampleCount, onBlock) {
  const block = new Float32Array(blockSampleCount);
  let filledCount = 0;

  return function appendSamples(samples) {
    const sampleCount = samples.length;
    let offset = 0;
    while (offset < sampleCount) {
      const copyCount = Math.min(
        blockSampleCount - filledCount,
        sampleCount - offset,
      );
      block.set(samples.subarray(offset, offset + copyCount), filledCount);
      offset += copyCount;
      filledCount += copyCount;
      if (filledCount === blockSampleCount) {
        filledCount = 0;
        onBlock(block);
      }
    }
  };
}
