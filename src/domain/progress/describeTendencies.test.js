import {computeNoteTendencies} from './computeNoteTendencies';
import {describeTendencies} from './describeTendencies';

// F4, G4, A4, B4 and C5.
const MIDI_NOTES = [65, 67, 69, 71, 72];

function describeSinger(meanCents, noteCount) {
  const noteDeviations = meanCents.map((cents, index) => [
    MIDI_NOTES[index],
    noteCount,
    cents * noteCount,
  ]);
  return describeTendencies(computeNoteTendencies([{noteDeviations}]));
}

test('the mean deviation is weighted by the notes of each log', () => {
  const logs = [
    {noteDeviations: [[69, 9, -270]]},
    {noteDeviations: [[69, 1, 70]]},
    {kind: 'tuner'},
  ];

  expect(computeNoteTendencies(logs)).toEqual([
    {midi: 69, noteCount: 10, meanCents: -20, direction: 'flat'},
  ]);
});

test.each([
  [[2, -3, -5, -25, -30], 'You sing flat above A4'],
  [[20, 25, 0, 3, -4], 'You sing sharp below A4'],
  [[-20, -25, -8, -30, -18], 'You sing most notes flat'],
  [[2, 18, 0, -35, 4], 'You tend to sing B4 flat'],
  [[2, -14, 9, 14, -4], 'None of your usual notes leans flat or sharp'],
])('deviations of %j cents give "%s"', (meanCents, expectedText) => {
  expect(describeSinger(meanCents, 10)).toBe(expectedText);
});

test('nine notes per pitch support no statement', () => {
  expect(describeSinger([-40, -40, -40, -40, -40], 9)).toBeNull();
});

test('two pitches support no statement', () => {
  expect(describeSinger([-40, -40], 100)).toBeNull();
});
