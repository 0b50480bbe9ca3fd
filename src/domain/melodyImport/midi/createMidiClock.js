import {createTempoMap, DEFAULT_TEMPO_BPM} from '../createTempoMap';
import {createDamagedFileError} from '../importErrors';

const MICROSECONDS_PER_MINUTE = 60e6;
// The header stores the drop-frame rate as 29.
const DROP_FRAME_RATE = {stored: 29, actual: 30_000 / 1001};

function createSmpteClock({framesPerSecond, ticksPerFrame}) {
  const frameRate =
    framesPerSecond === DROP_FRAME_RATE.stored
      ? DROP_FRAME_RATE.actual
      : framesPerSecond;
  return {
    convertToMs: tick => (1000 * tick) / (frameRate * ticksPerFrame),
    getBpm: () => DEFAULT_TEMPO_BPM,
  };
}

/**
 * @param {object} header midi-file's header.
 * @param {object[]} events The events whose tempo changes apply.
 * @returns {{convertToMs: (tick: number) => number, getBpm: (tick: number) => number}}
 */
export function createMidiClock(header, events) {
  const {ticksPerBeat, ticksPerFrame} = header;
  if (ticksPerFrame > 0) {
    return createSmpteClock(header);
  }
  if (!ticksPerBeat) {
    throw createDamagedFileError('The time division is 0');
  }
  const tempoMap = createTempoMap(
    events
      .filter(event => event.type === 'setTempo')
      .map(event => ({
        beat: event.tick / ticksPerBeat,
        bpm: MICROSECONDS_PER_MINUTE / event.microsecondsPerBeat,
      })),
  );
  return {
    convertToMs: tick => tempoMap.convertToMs(tick / ticksPerBeat),
    getBpm: tick => tempoMap.getBpm(tick / ticksPerBeat),
  };
}
