import {decodeFrames, encodeFrames} from './pitchFrame';

const FRAMES = [
  {tMs: 0, hz: 0},
  {tMs: 10, hz: 440.5},
];

test('encodes a frame as a little-endian uint32 and float32', () => {
  expect([...encodeFrames([{tMs: 258, hz: 1}])]).toEqual([
    2, 1, 0, 0, 0, 0, 0x80, 0x3f,
  ]);
});

test('decodes what it encodes', () => {
  expect(decodeFrames(encodeFrames(FRAMES))).toEqual(FRAMES);
});

test('ignores an incomplete last frame', () => {
  expect(decodeFrames(encodeFrames(FRAMES).subarray(0, 13))).toEqual([
    FRAMES[0],
  ]);
});
