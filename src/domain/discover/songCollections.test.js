import {PRESET_SUMMARIES} from '../presets/presetLayers';
import {SONG_COLLECTIONS} from './songCollections';

test('the collections list every preset and nothing else', () => {
  expect(new Set(SONG_COLLECTIONS.flatMap(({layers}) => layers))).toEqual(
    new Set(PRESET_SUMMARIES),
  );
});
