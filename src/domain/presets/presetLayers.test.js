import {findLayerViolation} from '../layers/layerRules';
import {PRESET_LAYERS, PRESET_SUMMARIES} from './presetLayers';

const A3_MIDI = 57;
const D5_MIDI = 74;

test('there are at least 20 presets with distinct ids', () => {
  const ids = new Set(PRESET_LAYERS.map(({id}) => id));

  expect(ids.size).toBe(PRESET_LAYERS.length);
  expect(ids.size).toBeGreaterThanOrEqual(20);
});

test('the presets cover exactly the three difficulties', () => {
  expect(new Set(PRESET_LAYERS.map(({difficulty}) => difficulty))).toEqual(
    new Set(['easy', 'medium', 'hard']),
  );
});

test.each(PRESET_LAYERS)('$title satisfies the layer rules', layer => {
  expect(findLayerViolation(layer)).toBeNull();
});

test.each(PRESET_SUMMARIES)('$title lies between A3 and D5', summary => {
  expect(summary.minMidi).toBeGreaterThanOrEqual(A3_MIDI);
  expect(summary.maxMidi).toBeLessThanOrEqual(D5_MIDI);
});

test.each(PRESET_LAYERS)(
  '$title ends a phrase with punctuation at least every 16 syllables',
  ({notes}) => {
    const syllables = notes.map(({lyric}) => lyric).filter(Boolean);
    const pattern = syllables
      .map(syllable => (/[,.;!?]$/.test(syllable) ? '.' : 's'))
      .join('');

    expect(pattern).toMatch(/^(s{0,15}\.)+$/);
  },
);
