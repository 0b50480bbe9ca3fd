import {convertMidiToHz} from '../../src/domain/pitch/pitchConversion';
import {createRandom} from './createRandom';
import {createToneSource, VOICE_HARMONICS} from './signalSources';

const SCOOP_TIME_CONSTANT_MS = 28;
const MAX_SCOOP_SEMITONES = 2;
const VIBRATO_DELAY_MS = 200;
const RELEASE_MS = 45;
const MIN_LEAP_SEMITONES = 4;

/**
 * @typedef {object} SingerProfile
 * @property {number} errorCents Largest random error of a note.
 * @property {number} offsetCents Added to every note.
 * @property {number} upwardLeapCents Added to notes reached by an upward leap.
 * @property {number} driftCentsPerSecond Added in proportion to the time within a note.
 * @property {number} entryDelayMs Silence at the start of every note.
 * @property {number} vibratoRateHz
 * @property {number} vibratoExtentCents
 */

/** @type {SingerProfile} */
const ACCURATE = {
  errorCents: 5,
  offsetCents: 0,
  upwardLeapCents: 0,
  driftCentsPerSecond: 0,
  entryDelayMs: 0,
  vibratoRateHz: 5.6,
  vibratoExtentCents: 15,
};

export const SINGER_PROFILES = {
  human: {...ACCURATE, errorCents: 11, upwardLeapCents: -22, entryDelayMs: 25},
  accurate: ACCURATE,
  flat: {...ACCURATE, offsetCents: -32},
  sharp: {...ACCURATE, offsetCents: 32},
  flatOnLeaps: {...ACCURATE, upwardLeapCents: -45},
  drifting: {...ACCURATE, driftCentsPerSecond: -45},
  late: {...ACCURATE, entryDelayMs: 230},
  octaveLow: {...ACCURATE, offsetCents: -1200},
};

/**
 * Returns the pitch that a simulated singer sings at a time, as a fractional MIDI number or 0.
 * @param {import('../../src/domain/sessions/createTimeline').Timeline} timeline
 * @param {SingerProfile} profile
 */
export function getSungMidi(timeline, profile, timeMs) {
  const [note] = timeline.getNotes(timeMs, timeMs + 1);
  const elapsedMs = note ? timeMs - note.startMs - profile.entryDelayMs : -1;
  if (elapsedMs < 0 || timeMs > note.startMs + note.durationMs - RELEASE_MS) {
    return 0;
  }
  const [previousNote = note] = timeline.getNotes(
    note.startMs - 2,
    note.startMs - 1,
  );
  const interval = note.midi - previousNote.midi;
  const getRandom = createRandom(note.startMs);
  getRandom();

  const scoopSemitones = Math.max(
    -MAX_SCOOP_SEMITONES,
    Math.min(MAX_SCOOP_SEMITONES, -interval),
  );
  const vibratoMs = Math.max(0, elapsedMs - VIBRATO_DELAY_MS);
  const cents =
    profile.offsetCents +
    profile.errorCents * (2 * getRandom() - 1) +
    (interval >= MIN_LEAP_SEMITONES ? profile.upwardLeapCents : 0) +
    (profile.driftCentsPerSecond * elapsedMs) / 1000 +
    profile.vibratoExtentCents *
      Math.sin((2 * Math.PI * profile.vibratoRateHz * vibratoMs) / 1000);
  return (
    note.midi +
    scoopSemitones * Math.exp(-elapsedMs / SCOOP_TIME_CONSTANT_MS) +
    cents / 100
  );
}

/**
 * Creates the voice of a singer who follows `timeline` from its time 0.
 * @param {{timeline: object, profile?: SingerProfile, a4Hz?: number, latencyMs?: number}} options
 * @returns {import('./signalSources').SignalSource}
 */
export function createSingerSource({
  timeline,
  profile = SINGER_PROFILES.human,
  a4Hz = 440,
  latencyMs = 0,
}) {
  return createToneSource({
    harmonics: VOICE_HARMONICS,
    amplitude: timeMs =>
      0.11 + 0.05 * Math.sin(timeMs / 210) + 0.03 * Math.sin(timeMs / 53),
    hz: timeMs => {
      const midi = getSungMidi(timeline, profile, timeMs - latencyMs);
      return midi === 0 ? 0 : convertMidiToHz(midi, a4Hz);
    },
  });
}
