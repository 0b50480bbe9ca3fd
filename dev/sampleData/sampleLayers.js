import {LAYER_LIMITS} from '../../src/domain/layers/layerRules';
import {saveLayer} from '../../src/stores/slices/layers/thunks';

const HEAVY_LAYER_COUNT = 200;
const TEMPO_BPM = 100;
const BEAT_MS = 60_000 / TEMPO_BPM;
const SYLLABLES = ['la', 'le', 'li', 'lo'];

const TYPICAL_LAYERS = [
  {
    title: 'Fifths drill',
    phraseMidi: [57, 64, 59, 66, 61, 68, 62, 69],
    noteCount: 40,
  },
  {
    title: 'Alto line, bars 1–16',
    author: 'Riverside Choir',
    origin: 'imported',
    locked: true,
    phraseMidi: [67, 67, 69, 67, 62, 60, 59, 55],
    noteCount: 120,
  },
  {
    title: 'Morning warm-up',
    phraseMidi: [60, 62, 64, 65, 67, 65, 64, 62],
    noteCount: 80,
  },
];

/**
 * Returns a valid, unsaved layer whose notes repeat `phraseMidi`, one per beat.
 * @param {{phraseMidi?: number[], noteCount?: number}} [options] Other fields replace the layer's.
 */
export function createSampleLayer({
  phraseMidi = [60, 62, 64, 65],
  noteCount = phraseMidi.length,
  ...fields
} = {}) {
  return {
    title: 'Scale',
    author: '',
    origin: 'mine',
    locked: false,
    tempoBpm: TEMPO_BPM,
    notes: Array.from({length: noteCount}, (_, index) => ({
      startMs: index * BEAT_MS,
      durationMs: BEAT_MS,
      midi: phraseMidi[index % phraseMidi.length],
      lyric: SYLLABLES[index % SYLLABLES.length],
    })),
    ...fields,
  };
}

function listHeavyLayers() {
  const exerciseCount = HEAVY_LAYER_COUNT - TYPICAL_LAYERS.length - 1;
  const exercises = Array.from({length: exerciseCount}, (_, index) => {
    const template = TYPICAL_LAYERS[index % TYPICAL_LAYERS.length];
    return {
      ...template,
      title: `Exercise ${index + 1}`,
      phraseMidi: template.phraseMidi.map(midi => midi + (index % 7) - 3),
    };
  });
  const longestLayer = {
    title: 'The whole oratorio, from the first chorus to the final Amen',
    author: 'The Combined Choirs of the Northern Valleys Music Festival',
    phraseMidi: [55, 59, 62, 67, 71, 74, 72, 69, 66, 62, 60, 57],
    noteCount: LAYER_LIMITS.maxNoteCount,
  };
  return [...exercises, ...TYPICAL_LAYERS, longestLayer];
}

/**
 * The ids are fixed, so that seeding twice replaces the layers.
 * @param {'typical' | 'heavy'} profile
 */
export function createLayerActions(profile) {
  const layers = profile === 'heavy' ? listHeavyLayers() : TYPICAL_LAYERS;
  return layers.map((options, index) =>
    saveLayer(createSampleLayer({id: `sample-layer-${index}`, ...options})),
  );
}
