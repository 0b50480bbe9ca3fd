import {isValidTempo} from '../createTempoMap';
import {findChild, listChildren, readText} from './xmlElements';

const QUARTERS_PER_UNIT = {
  whole: 4,
  half: 2,
  quarter: 1,
  eighth: 0.5,
  '16th': 0.25,
};

function readMetronomeBpm(metronome) {
  // The text may be as loose as "c. 96".
  const perMinute = /\d+(\.\d+)?/.exec(readText(metronome, 'per-minute'))?.[0];
  const dotCount = listChildren(metronome, 'beat-unit-dot').length;
  const unitQuarters = QUARTERS_PER_UNIT[readText(metronome, 'beat-unit')];
  return perMinute * unitQuarters * (2 - 0.5 ** dotCount);
}

/** Returns the quarter notes per minute that a direction or sound element sets, or undefined. */
export function readTempo(element) {
  const sound = findChild(element, 'sound') ?? element;
  const metronomes = listChildren(element, 'direction-type').flatMap(type =>
    listChildren(type, 'metronome'),
  );
  return [
    parseFloat(sound.attributes.tempo),
    ...metronomes.map(readMetronomeBpm),
  ].find(isValidTempo);
}
