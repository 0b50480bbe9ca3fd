import {createDefaultAccents} from './metronomeSetup';

test.each([
  [1, 4, 'X'],
  [4, 4, 'X...'],
  [6, 4, 'X.....'],
  [7, 8, 'X......'],
  [6, 8, 'X..X..'],
  [9, 8, 'X..X..X..'],
  [12, 8, 'X..X..X..X..'],
])('%i/%i is accented %s by default', (num, den, pattern) => {
  expect(createDefaultAccents(num, den)).toEqual(
    [...pattern].map(symbol => symbol === 'X'),
  );
});
