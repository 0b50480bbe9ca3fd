import {createFakeAudioContext} from '../../../dev/fakeAudioContext';
import {createFakeFiles} from '../../../dev/fakeFiles';
import {generateSilence} from '../../../dev/signals/signalSources';
import {
  createRoomSource,
  synthesizeClap,
} from '../../../dev/signals/simulatedRoom';
import {createSingerSource} from '../../../dev/signals/simulatedSinger';
import {convertMsToSamples} from '../../domain/audio/audioFormat';
import {
  createLeadInNote,
  createSessionSnapshot,
  createSessionTimeline,
} from '../../domain/sessions/sessionSnapshot';
import {analyzeSession} from '../sessions/analyzeSession';
import {createSessionRecorder} from '../sessions/createSessionRecorder';
import {createLatencyCalibration} from './createLatencyCalibration';

const CHUNK_DURATION_MS = 10;
const SESSION_DURATION_MS = 5000;
const CLAP = synthesizeClap(0.3);
const SETUP = {
  notes: [60, 64, 62].map((midi, index) => ({
    startMs: 800 * index,
    durationMs: 800,
    midi,
    lyric: null,
  })),
  startMs: 0,
  loop: null,
  speedPct: 100,
  transposeSemitones: 0,
};

/** Returns an audio clock, and a function that advances it while delivering a signal. */
function createCapture() {
  const context = {...createFakeAudioContext(), currentTime: 0};
  async function deliverSignal(consumer, source, durationMs) {
    for (let timeMs = 0; timeMs < durationMs; timeMs += CHUNK_DURATION_MS) {
      context.currentTime += CHUNK_DURATION_MS / 1000;
      const samples = source(convertMsToSamples(CHUNK_DURATION_MS));
      consumer.processSamples(samples, context);
      await jest.advanceTimersByTimeAsync(0);
    }
  }
  return {context, deliverSignal};
}

/** Returns the latency calibrated from claps that arrive `delayMs` after each scheduled click. */
async function calibrateLatency(delayMs) {
  const {context, deliverSignal} = createCapture();
  const onResult = jest.fn();
  const calibration = createLatencyCalibration(context, {
    onProgress() {},
    onResult,
  });
  const getClaps = () =>
    context.sources.map(({startS}) => ({
      timeMs: 1000 * startS + delayMs,
      samples: CLAP,
    }));
  await deliverSignal(calibration, createRoomSource(getClaps), 10_500);
  return onResult.mock.lastCall[0].latencyMs;
}

/** Returns the mean onset of a singer who arrives `delayMs` after the scheduled melody. */
async function measureOnset({delayMs, latencyMs}) {
  const {context, deliverSignal} = createCapture();
  const files = createFakeFiles();
  const snapshot = createSessionSnapshot({
    id: 'session',
    now: new Date(),
    layer: {id: 'layer', title: 'Three notes'},
    setup: SETUP,
    settings: {a4Hz: 440, toleranceCents: 25},
    latencyMs,
  });
  const recorder = createSessionRecorder(files, {snapshot, onStart() {}});
  await deliverSignal(recorder, generateSilence, CHUNK_DURATION_MS);

  const timeline = createSessionTimeline(snapshot);
  const melodyStartMs =
    1000 * (context.sources[0].startS - context.currentTime) -
    createLeadInNote(timeline).startMs;
  const singer = createSingerSource({
    timeline,
    latencyMs: melodyStartMs + delayMs,
  });
  await deliverSignal(recorder, singer, SESSION_DURATION_MS);
  await recorder.stop();
  const {score} = await analyzeSession(files, snapshot, SESSION_DURATION_MS);
  return score.meanOnsetMs;
}

test('after calibration a delayed singer has the onset of an undelayed one', async () => {
  const latencyMs = await calibrateLatency(180);

  const delayedMs = await measureOnset({delayMs: 180, latencyMs});
  const undelayedMs = await measureOnset({delayMs: 0, latencyMs: 0});

  expect(undelayedMs).toBeGreaterThan(0);
  expect(Math.abs(delayedMs - undelayedMs)).toBeLessThanOrEqual(15);
});
