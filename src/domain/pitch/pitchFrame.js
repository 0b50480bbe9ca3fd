/**
 * @typedef {object} PitchFrame
 * @property {number} tMs Time from the first sample, a multiple of FRAME_INTERVAL_MS.
 * @property {number} hz Fundamental frequency, or 0 when unvoiced.
 */

export const FRAME_INTERVAL_MS = 10;
export const HOP_SAMPLE_COUNT = 441;

/** A frame is voiced only if it reaches both of these. */
export const MIN_VOICED_CONFIDENCE = 0.85;
export const MIN_VOICED_LEVEL_DB = -50;

const BYTES_PER_FRAME = 8;

/**
 * @param {PitchFrame[]} frames
 * @returns {Uint8Array} Little-endian pairs of uint32 `tMs` and float32 `hz`.
 */
export function encodeFrames(frames) {
  const view = new DataView(new ArrayBuffer(frames.length * BYTES_PER_FRAME));
  frames.forEach(({tMs, hz}, index) => {
    view.setUint32(index * BYTES_PER_FRAME, tMs, true);
    view.setFloat32(index * BYTES_PER_FRAME + 4, hz, true);
  });
  return new Uint8Array(view.buffer);
}

/**
 * @param {Uint8Array} bytes Output of `encodeFrames`. An incomplete last frame is ignored.
 * @returns {PitchFrame[]}
 */
export function decodeFrames(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const endOffset = bytes.length - BYTES_PER_FRAME;
  const frames = [];
  for (let offset = 0; offset <= endOffset; offset += BYTES_PER_FRAME) {
    frames.push({
      tMs: view.getUint32(offset, true),
      hz: view.getFloat32(offset + 4, true),
    });
  }
  return frames;
}
