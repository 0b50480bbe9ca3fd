import {getDefaultTitle, listTrackNames} from './melodyImportText';

test.each([
  ['schubert-ave-maria.mid', 'Schubert ave maria'],
  ['Evening_Song.kar', 'Evening Song'],
  ['Saint-Saëns - The Swan.mxl', 'Saint-Saëns - The Swan'],
  [null, 'Imported melody'],
])('the file name %s gives the title "%s"', (fileName, expectedTitle) => {
  expect(getDefaultTitle(fileName)).toBe(expectedTitle);
});

test('tracks without a name or with a repeated one are numbered', () => {
  const tracks = ['Strings', '', 'Strings'].map(name => ({name}));

  expect(listTrackNames(tracks)).toEqual(['Strings', 'Track 2', 'Strings (2)']);
});
