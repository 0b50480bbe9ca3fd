import {spellNote} from './tunerText';
import {getTuning} from './tunings';

test.each([
  ['guitar', 'E2 A2 D3 G3 B3 E4'],
  ['guitarDropD', 'D2 A2 D3 G3 B3 E4'],
  ['guitarHalfStepDown', 'E♭2 A♭2 D♭3 G♭3 B♭3 E♭4'],
  ['guitarDadgad', 'D2 A2 D3 G3 A3 D4'],
  ['guitarOpenG', 'D2 G2 D3 G3 B3 D4'],
  ['bass', 'E1 A1 D2 G2'],
  ['bassFiveString', 'B0 E1 A1 D2 G2'],
  ['ukulele', 'G4 C4 E4 A4'],
  ['ukuleleLowG', 'G3 C4 E4 A4'],
  ['violin', 'G3 D4 A4 E5'],
  ['viola', 'C3 G3 D4 A4'],
  ['cello', 'C2 G2 D3 A3'],
])('%s is tuned to %s', (tuningId, noteNames) => {
  const tuning = getTuning(tuningId);

  expect(
    tuning.stringMidis.map(midi => spellNote(midi, tuning)).join(' '),
  ).toBe(noteNames);
});

test('an unknown id gives the chromatic tuning', () => {
  expect(getTuning('theorbo').id).toBe('chromatic');
});
