import {createMelody} from '../../../dev/testing/melodyFixtures';
import {
  createHistory,
  MAX_UNDO_COUNT,
  recordEdit,
  redoEdit,
  undoEdit,
} from './editHistory';

const [first, second, third] = [60, 62, 64].map(midi =>
  createMelody([[0, 500, midi]]),
);
const initial = createHistory(first);

test('undo restores the previous melody', () => {
  expect(undoEdit(recordEdit(initial, second)).present).toBe(first);
});

test('redo restores the undone melody', () => {
  expect(redoEdit(undoEdit(recordEdit(initial, second))).present).toBe(second);
});

test('an edit after undo discards the redo steps', () => {
  expect(
    recordEdit(undoEdit(recordEdit(initial, second)), third).future,
  ).toEqual([]);
});

test('a selection is not an undo step', () => {
  expect(recordEdit(initial, {...first, selectedIndex: 0}).past).toEqual([]);
});

test('consecutive edits with one merge key are one undo step', () => {
  const history = recordEdit(
    recordEdit(initial, second, 'tempo'),
    third,
    'tempo',
  );

  expect(history.past).toEqual([first]);
});

test('merged edits that return to their base leave no undo step', () => {
  const history = recordEdit(
    recordEdit(initial, second, 'tempo'),
    first,
    'tempo',
  );

  expect(history.past).toEqual([]);
});

test('the number of undo steps is limited', () => {
  let history = initial;
  for (let editCount = 0; editCount <= MAX_UNDO_COUNT; editCount++) {
    history = recordEdit(history, createMelody([]));
  }

  expect(history.past).toHaveLength(MAX_UNDO_COUNT);
});
