import {MAX_SESSION_DURATION_MS} from '../../constants/limits';
import {convertMsToSamples} from '../../domain/audio/audioFormat';
import {
  createLeadInNote,
  createSessionTimeline,
} from '../../domain/sessions/sessionSnapshot';
import {
  START_DELAY_MS,
  startMelodyPlayback,
} from '../audio/startMelodyPlayback';
import {createPitchMonitor} from '../practice/createPitchMonitor';
import {createSessionWriter} from './createSessionWriter';
import {createSessionFiles} from './sessionFiles';

const MAX_SAMPLE_COUNT = convertMsToSamples(MAX_SESSION_DURATION_MS);

/** Plays the lead-in tone and, if enabled, the melody. Time 0 is now. */
function startSessionPlayback(context, {timeline, a4Hz, isReferenceAudible}) {
  const leadInNote = createLeadInNote(timeline);
  return startMelodyPlayback(context, {
    a4Hz,
    startMs: START_DELAY_MS,
    getNotes: (fromMs, toMs) => [
      leadInNote,
      ...(isReferenceAudible ? timeline.getNotes(fromMs, toMs) : []),
    ],
  });
}

/**
 * Records one session from a running capture. The first samples make it create the session's files,
 * and it records from the first chunk after that, whose first sample is time 0.
 * @param {import('../serviceTypes').Files} files
 * @param {object} options
 * @param {import('../../domain/sessions/sessionSnapshot').SessionSnapshot} options.snapshot
 * @param {boolean} options.isReferenceAudible
 * @param {() => void} options.onStart
 * @param {(reason: 'durationLimit' | 'writeFailure') => void} options.onStopRequest Must call `stop`.
 */
export function createSessionRecorder(
  files,
  {snapshot, isReferenceAudible, onStart, onStopRequest},
) {
  const timeline = createSessionTimeline(snapshot);
  const monitor = createPitchMonitor({...snapshot, timeline});
  const writer = createSessionWriter(files, snapshot.id, () =>
    onStopRequest('writeFailure'),
  );
  let state = 'waiting';
  let preparation = null;
  let stopPlayback = null;
  let sampleCount = 0;

  async function prepareSession(context) {
    await createSessionFiles(files, snapshot);
    if (state === 'preparing') {
      state = 'recording';
      stopPlayback =
        timeline &&
        startSessionPlayback(context, {
          ...snapshot,
          timeline,
          isReferenceAudible,
        });
      onStart();
    }
  }

  function recordSamples(samples) {
    const keptSamples = samples.subarray(0, MAX_SAMPLE_COUNT - sampleCount);
    sampleCount += keptSamples.length;
    writer.append(keptSamples, monitor.processSamples(keptSamples));
    if (sampleCount === MAX_SAMPLE_COUNT) {
      onStopRequest('durationLimit');
    }
  }

  return {
    sessionId: snapshot.id,
    monitor,

    processSamples(samples, context) {
      if (state === 'recording') {
        recordSamples(samples);
      } else if (state === 'waiting') {
        state = 'preparing';
        preparation = prepareSession(context).catch(() =>
          onStopRequest('writeFailure'),
        );
      }
    },

    /** Resolves when the files hold everything that could be written. */
    async stop() {
      state = 'stopped';
      stopPlayback?.();
      await preparation;
      await writer.close();
    },
  };
}
