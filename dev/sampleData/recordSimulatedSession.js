import {convertMsToSamples} from '../../src/domain/audio/audioFormat';
import {createPitchTracker} from '../../src/domain/pitch/createPitchTracker';
import {
  createSessionSnapshot,
  createSessionTimeline,
} from '../../src/domain/sessions/sessionSnapshot';
import {createSessionWriter} from '../../src/services/sessions/createSessionWriter';
import {createSessionFiles} from '../../src/services/sessions/sessionFiles';
import {finalizeSession} from '../../src/stores/slices/sessions/thunks';
import {createSingerSource} from '../signals/simulatedSinger';

const TAIL_MS = 300;

/**
 * Builds a snapshot with the default settings.
 * @param {import('../../src/domain/layers/layerRules').Layer | null} layer Null is free mode.
 * @param {object} [overrides] Fields of the snapshot, and `now`.
 */
export function createTestSnapshot(
  layer,
  {now = new Date(), ...overrides} = {},
) {
  const setup = {
    notes: layer?.notes ?? [],
    startMs: 0,
    loop: null,
    speedPct: 100,
    transposeSemitones: 0,
  };
  const settings = {a4Hz: 440, toleranceCents: 25};
  return {
    ...createSessionSnapshot({
      id: 'session',
      now,
      layer,
      setup,
      settings,
      latencyMs: 0,
    }),
    ...overrides,
  };
}

/** Returns the audio of a simulated singer with `profile` who sings the whole of `snapshot`. */
export function synthesizeSession(snapshot, profile) {
  const timeline = createSessionTimeline(snapshot);
  const source = createSingerSource({...snapshot, timeline, profile});
  return source(convertMsToSamples(timeline.endMs + TAIL_MS));
}

/** A thunk that stores `samples` as a session, through the app's own tracker, writer and scoring. */
export const recordSimulatedSession =
  (snapshot, samples) =>
  async (dispatch, getState, {services: {files}}) => {
    await createSessionFiles(files, snapshot);
    const writer = createSessionWriter(files, snapshot.id, () => {});
    writer.append(
      samples,
      createPitchTracker({mode: 'voice'}).processSamples(samples),
    );
    await writer.close();
    await dispatch(finalizeSession(snapshot.id));
  };
