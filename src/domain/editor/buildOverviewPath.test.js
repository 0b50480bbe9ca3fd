import {createMelody} from '../../../dev/testing/melodyFixtures';
import {buildOverviewPath} from './buildOverviewPath';

const frame = {durationMs: 2000, width: 200, height: 44};

test('a single note is a dash at its time, vertically centred', () => {
  expect(buildOverviewPath(createMelody([[500, 500]]).notes, frame)).toBe(
    'M50 22H99',
  );
});

test('2,000 notes are sampled to at most 120 dashes', () => {
  const {notes} = createMelody(
    Array.from({length: 2000}, (_, index) => [index * 50, 50]),
  );

  expect(
    buildOverviewPath(notes, frame).match(/M/g).length,
  ).toBeLessThanOrEqual(120);
});
