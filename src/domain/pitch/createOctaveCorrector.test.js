import {createOctaveCorrector} from './createOctaveCorrector';

const correctAll = values =>
  [...values, 0, 0, 0].map(createOctaveCorrector()).filter(hz => hz !== null);

test('replaces an isolated octave jump with the local median', () => {
  expect(correctAll([220, 220, 220, 440, 220, 220, 220])).toEqual(
    new Array(7).fill(220),
  );
});

test('keeps a sustained octave leap', () => {
  const leap = [220, 220, 220, 220, 440, 440, 440, 440];

  expect(correctAll(leap)).toEqual(leap);
});

test('does not smooth vibrato', () => {
  const vibrato = [220, 226, 230, 226, 220, 214, 210, 214];

  expect(correctAll(vibrato)).toEqual(vibrato);
});
