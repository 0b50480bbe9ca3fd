import {useMemo, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {fitTransposition} from '../../domain/practice/fitTransposition';
import {
  createFullLoop,
  snapLoop,
  snapStart,
} from '../../domain/practice/snapToNotes';
import {updateLayerPreferences} from '../../stores/slices/settings';

const DEFAULT_CHOICES = {startMs: 0, loop: null, speedPct: 100};
const FREE_MODE_SETUP = {...DEFAULT_CHOICES, notes: [], transposeSemitones: 0};

function createSetup({notes}, choices, transposeSemitones) {
  const loop = choices.loop && snapLoop(notes, choices.loop);
  const startMs = snapStart(notes, choices.startMs, loop);
  return {notes, startMs, loop, speedPct: choices.speedPct, transposeSemitones};
}

/**
 * The start point, loop, speed, key and lyrics choice of the selected layer. The last two are stored
 * per layer; the others reset when the layer changes, or to `requestedChoices` when that changes.
 * @param {string | null} layerId
 * @param {object | null} layer Null in free mode and while the layer loads.
 * @param {typeof DEFAULT_CHOICES} [requestedChoices]
 */
export function usePracticeSetup(layerId, layer, requestedChoices) {
  const dispatch = useDispatch();
  const vocalRange = useSelector(state => state.settings.vocalRange);
  const preferences = useSelector(
    state => state.settings.preferencesByLayerId[layerId],
  );
  const [choices, setChoices] = useState(requestedChoices ?? DEFAULT_CHOICES);
  const [source, setSource] = useState({layerId, requestedChoices});

  if (
    source.layerId !== layerId ||
    source.requestedChoices !== requestedChoices
  ) {
    const isNewRequest = source.requestedChoices !== requestedChoices;
    setSource({layerId, requestedChoices});
    setChoices((isNewRequest && requestedChoices) || DEFAULT_CHOICES);
  }

  const fittedSemitones = layer ? fitTransposition(layer, vocalRange) : 0;
  const transposeSemitones = preferences?.transposeSemitones ?? fittedSemitones;
  const updateChoices = changes =>
    setChoices(current => ({...current, ...changes}));
  const updatePreferences = changes =>
    dispatch(updateLayerPreferences({layerId, ...changes}));
  // Listen stops when the identity of `setup` changes.
  const setup = useMemo(
    () =>
      layer ? createSetup(layer, choices, transposeSemitones) : FREE_MODE_SETUP,
    [layer, choices, transposeSemitones],
  );
  const isLyricsVisible = preferences?.lyricsVisible ?? true;

  return {
    /** @type {import('../../domain/sessions/createTimeline').TimelineSetup} */
    setup,
    isLyricsVisible,
    hasVocalRange: vocalRange !== null,
    hasCustomKey: preferences?.transposeSemitones !== undefined,
    updateChoices,
    toggleLoop: () =>
      updateChoices({loop: setup.loop ? null : createFullLoop(setup.notes)}),
    toggleLyrics: () => updatePreferences({lyricsVisible: !isLyricsVisible}),
    /** Undefined returns to the key that fits the vocal range. */
    setTransposition: semitones =>
      updatePreferences({transposeSemitones: semitones}),
  };
}
