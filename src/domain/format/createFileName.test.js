import fc from 'fast-check';
import {createFileName} from './createFileName';

test.each([
  ['plain text', 'Morning warm-up', 'Morning warm-up.wav'],
  ['emoji', 'Duet 👩‍🎤🎶', 'Duet 👩‍🎤🎶.wav'],
  ['right-to-left text', 'שיר ערש', 'שיר ערש.wav'],
  ['slashes', 'AC/DC \\ live', 'AC DC live.wav'],
  ['a relative path', '../../notes', 'notes.wav'],
  ['URL delimiters', 'No. #1? 100%', 'No. 1 100.wav'],
  ['a line break', 'One\nTwo', 'One Two.wav'],
  ['a direction override', 'song\u202e3pm', 'song 3pm.wav'],
  ['no usable character', '/?*', 'Pitchline.wav'],
])('names a file after a title with %s', (name, title, expected) => {
  expect(createFileName(title, 'wav')).toBe(expected);
});

test('a title of 60 emoji fits in 255 bytes without a split character', () => {
  const fileName = createFileName('🎤'.repeat(60), 'pitchline');

  expect(fileName).toMatch(/^(🎤)+\.pitchline$/u);
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});

test('any title gives one visible path segment that a URL can hold', () => {
  const codeUnit = fc.oneof(
    fc.constantFrom(...'./\\ \0', '\ud83c', '\udfa4'),
    fc.nat(0xffff).map(code => String.fromCharCode(code)),
  );
  const property = fc.property(fc.string({unit: codeUnit}), title => {
    const fileName = createFileName(title, 'wav');

    expect(fileName).toMatch(/^[^./\\][^/\\]*\.wav$/);
    expect(decodeURIComponent(encodeURIComponent(fileName))).toBe(fileName);
  });
  fc.assert(property, {seed: 1, numRuns: 500});
});
