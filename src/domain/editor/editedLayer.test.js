import {createMelody} from '../../../dev/testing/melodyFixtures';
import {
  buildEditedLayer,
  createUnsavedLayer,
  hasUnsavedChanges,
} from './editedLayer';

const melody = createMelody([[0, 500, 60, ' la ']]);
const details = {title: ' Hymn ', author: ' Ana ', locked: true};

test('the title, author and lyrics are trimmed', () => {
  const layer = buildEditedLayer(createUnsavedLayer(''), details, melody);

  expect(layer).toMatchObject({
    title: 'Hymn',
    author: 'Ana',
    notes: [{lyric: 'la'}],
  });
});

test('an imported layer keeps its origin and author, and cannot be locked', () => {
  const original = {
    id: 'id',
    origin: 'imported',
    author: 'Choir',
    locked: false,
  };

  expect(buildEditedLayer(original, details, melody)).toMatchObject(original);
});

test.each([
  ['a blank layer has no', [], false],
  ['an untouched draft has', melody.notes, true],
])('%s unsaved changes', (title, notes, expected) => {
  const layer = createUnsavedLayer('Ana', {notes});

  expect(hasUnsavedChanges(layer, layer, layer)).toBe(expected);
});
