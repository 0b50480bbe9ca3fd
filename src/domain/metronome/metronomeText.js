import {formatCount, formatSigned} from '../format/formatText';
import {getStartBpm} from './metronomeSetup';

const NOTE_VALUE_NAMES = {
  2: 'half notes',
  4: 'quarter notes',
  8: 'eighth notes',
  16: 'sixteenth notes',
};
const SHORT_NOTE_VALUE_NAMES = {
  4: 'Quarters',
  8: '8ths',
  16: '16ths',
  32: '32nds',
  64: '64ths',
};
const TEMPO_MARKINGS = [
  {minBpm: 200, name: 'Prestissimo'},
  {minBpm: 168, name: 'Presto'},
  {minBpm: 156, name: 'Vivace'},
  {minBpm: 120, name: 'Allegro'},
  {minBpm: 108, name: 'Moderato'},
  {minBpm: 76, name: 'Andante'},
  {minBpm: 60, name: 'Adagio'},
  {minBpm: 40, name: 'Largo'},
  {minBpm: 0, name: 'Grave'},
];

export const getTempoMarking = bpm =>
  TEMPO_MARKINGS.find(({minBpm}) => bpm >= minBpm).name;

/** Returns the plural name of the note that the tempo counts, such as "quarter notes". */
export const getBeatUnitName = den => NOTE_VALUE_NAMES[den];

/** Names the note value of `subdivision` clicks per beat of the denominator `den`. */
export function getSubdivisionLabel(subdivision, den) {
  if (subdivision === 1) {
    return 'None';
  }
  return subdivision === 3
    ? 'Triplets'
    : SHORT_NOTE_VALUE_NAMES[den * subdivision];
}

export const formatTimeSignature = ({num, den}) => `${num}/${den}`;

/** Returns "80 → 120 BPM · +10 every 4 bars". */
export function formatTrainer({startBpm, endBpm, step, barsPerStep}) {
  if (startBpm === endBpm) {
    return `Stays at ${endBpm} BPM`;
  }
  const change = formatSigned(Math.sign(endBpm - startBpm) * step);
  const interval = barsPerStep === 1 ? 'bar' : formatCount(barsPerStep, 'bar');
  return `${startBpm} → ${endBpm} BPM · ${change} every ${interval}`;
}

/**
 * Returns "90 BPM · 4/4 · 8ths · tempo trainer on", without the parts that are off.
 * @param {import('./metronomeSetup').MetronomeSetup} setup
 */
export function formatSetup(setup) {
  const {subdivision, den, trainer} = setup;
  return [
    `${getStartBpm(setup)} BPM`,
    formatTimeSignature(setup),
    subdivision > 1 && getSubdivisionLabel(subdivision, den).toLowerCase(),
    trainer && 'tempo trainer on',
  ]
    .filter(Boolean)
    .join(' · ');
}
