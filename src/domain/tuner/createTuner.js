import {createBlockBuffer} from '../audio/createBlockBuffer';
import {createPitchTracker} from '../pitch/createPitchTracker';
import {
  computeCents,
  convertHzToMidi,
  convertMidiToHz,
} from '../pitch/pitchConversion';
import {FRAME_INTERVAL_MS, HOP_SAMPLE_COUNT} from '../pitch/pitchFrame';
import {createHumDetector} from './createHumDetector';
import {createInTuneDetector, IN_TUNE_CENTS} from './createInTuneDetector';
import {createPitchSmoother} from './createPitchSmoother';
import {selectTargetMidi} from './selectTargetMidi';

const STALE_READING_DURATION_MS = 1500;
const TRACE_DURATION_MS = 5000;
const TRACE_INTERVAL_MS = 50;

/**
 * @typedef {object} TunerReading
 * @property {number} hz
 * @property {number} nearestMidi The nearest semitone to `hz`.
 * @property {number} targetMidi
 * @property {number} targetHz
 * @property {number} cents Deviation from the target. It may exceed ±50.
 * @property {'flat' | 'sharp' | 'settling' | 'inTune' | 'stale'} status 'settling' is within the
 *   limit for less than 300 ms. 'stale' is the last reading of a note that has ended.
 *
 * @typedef {object} TunerState
 * @property {TunerReading | null} reading
 * @property {(number | null)[]} traceCents The last 5 seconds, oldest first; null without a signal.
 * @property {number[]} tunedMidis See InTuneState.
 * @property {number} confirmationCount See InTuneState.
 */

/** @type {TunerState} */
export const IDLE_TUNER_STATE = {
  reading: null,
  traceCents: new Array(TRACE_DURATION_MS / TRACE_INTERVAL_MS).fill(null),
  tunedMidis: [],
  confirmationCount: 0,
};

function getLiveStatus(cents, isInTune) {
  if (Math.abs(cents) > IN_TUNE_CENTS) {
    return cents < 0 ? 'flat' : 'sharp';
  }
  return isInTune ? 'inTune' : 'settling';
}

/**
 * @param {{stringMidis: number[], a4Hz: number}} options `stringMidis` is empty in chromatic mode.
 * @returns {{
 *   processSamples: (samples: Float32Array, lockedMidi?: number | null) => void,
 *   clearSignal: () => void,
 *   getState: () => TunerState,
 * }} `lockedMidi` replaces the automatic target. `clearSignal` forgets all but `tunedMidis`.
 */
export function createTuner({stringMidis, a4Hz}) {
  const inTuneDetector = createInTuneDetector();
  let tracker;
  let smoothPitch;
  let humDetector;
  let appendSamples;
  let lockedMidi;
  let traceCents;
  let lastPitch;
  let silenceMs;

  function clearSignal() {
    tracker = createPitchTracker({mode: 'tuner'});
    smoothPitch = createPitchSmoother();
    humDetector = createHumDetector();
    appendSamples = createBlockBuffer(HOP_SAMPLE_COUNT, processHop);
    traceCents = IDLE_TUNER_STATE.traceCents;
    lastPitch = null;
    silenceMs = Infinity;
    inTuneDetector.addFrame(null);
  }

  function comparePitch(midi) {
    const previousTargetMidi =
      silenceMs === 0 ? lastPitch.targetMidi : undefined;
    const targetMidi =
      lockedMidi ?? selectTargetMidi(midi, stringMidis, previousTargetMidi);
    return {midi, targetMidi, cents: computeCents(midi, targetMidi)};
  }

  function processFrame({tMs, hz}) {
    const midi = smoothPitch(hz > 0 ? convertHzToMidi(hz, a4Hz) : 0);
    const isHum = humDetector.detectHum(
      midi > 0 ? convertMidiToHz(midi, a4Hz) : 0,
    );
    const pitch = midi > 0 && !isHum ? comparePitch(midi) : null;
    // A dropout that the smoother bridges neither counts as in tune nor ends it.
    if (hz > 0 || pitch === null) {
      inTuneDetector.addFrame(pitch);
    }
    lastPitch = pitch ?? lastPitch;
    silenceMs = pitch ? 0 : silenceMs + FRAME_INTERVAL_MS;
    if (silenceMs > TRACE_DURATION_MS) {
      // A constant array keeps an idle screen from rendering.
      traceCents = IDLE_TUNER_STATE.traceCents;
    } else if (tMs % TRACE_INTERVAL_MS === 0) {
      traceCents = [...traceCents.slice(1), pitch?.cents ?? null];
    }
  }

  function processHop(hop) {
    humDetector.appendHop(hop);
    tracker.processSamples(hop).forEach(processFrame);
  }

  function getReading(isInTune) {
    if (silenceMs > STALE_READING_DURATION_MS) {
      return null;
    }
    const {midi, targetMidi, cents} = lastPitch;
    return {
      hz: convertMidiToHz(midi, a4Hz),
      nearestMidi: Math.round(midi),
      targetMidi,
      targetHz: convertMidiToHz(targetMidi, a4Hz),
      cents,
      status: silenceMs > 0 ? 'stale' : getLiveStatus(cents, isInTune),
    };
  }

  clearSignal();
  return {
    clearSignal,
    processSamples(samples, nextLockedMidi = null) {
      lockedMidi = nextLockedMidi;
      appendSamples(samples);
    },
    getState() {
      const {isInTune, ...progress} = inTuneDetector.getState();
      return {reading: getReading(isInTune), traceCents, ...progress};
    },
  };
}
