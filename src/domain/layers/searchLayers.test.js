import {searchLayers} from './searchLayers';

const LAYERS = [
  {title: 'Frère Jacques', author: 'Traditional'},
  {title: 'Amazing Grace', author: 'John Newton'},
  {title: 'שיר ערש (2)', author: ''},
  {title: "Miss Galvin's", author: ''},
];

test.each([
  ['a blank query', '  ', [0, 1, 2, 3]],
  ['part of a title, in any case', 'AMAZ', [1]],
  ['a title without its accent', 'frere', [0]],
  ['words from the author and the title', 'newton grace', [1]],
  ['a title with another apostrophe', 'galvin’s', [3]],
  ['right-to-left text', 'ערש', [2]],
  ['punctuation, literally', '(', [2]],
  ['words from different layers', 'grace jacques', []],
])('filters by %s', (name, query, expectedIndices) => {
  expect(searchLayers(LAYERS, query)).toEqual(
    expectedIndices.map(index => LAYERS[index]),
  );
});
