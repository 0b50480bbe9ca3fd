import {assessCoverage} from '../../domain/coaching/assessCoverage';
import {getAdvice, getHeadline} from './coachingText';

const SESSION = {
  layerId: 'layer',
  accuracyPct: 100,
  scoredFrameCount: 100,
  noteCount: 10,
  toleranceCents: 25,
  octaveShiftSemitones: 0,
};

function createCoaching(session, sungNoteCount, comparison = null) {
  const noteScores = Array.from({length: session.noteCount}, (_, index) => ({
    cents: index < sungNoteCount ? 0 : null,
  }));
  return {
    coverage: assessCoverage(session, noteScores),
    comparison,
    diagnosis: null,
  };
}

test.each([
  [0, 0, 'No singing detected'],
  [99, 5, 'A very short take'],
  [100, 4, 'Most notes were not heard'],
  [100, 5, 'Beautifully in tune'],
])(
  '%i in-tune frames in %i of 10 notes give the headline "%s"',
  (scoredFrameCount, sungNoteCount, expected) => {
    const session = {...SESSION, scoredFrameCount};

    expect(getHeadline(session, createCoaching(session, sungNoteCount))).toBe(
      expected,
    );
  },
);

test.each([
  [{standing: 'first', changePct: null, bestPct: null}, 'Your score to beat'],
  [{standing: 'best', changePct: 5, bestPct: 65}, 'Your best take yet'],
  [{standing: 'other', changePct: -3, bestPct: 73}, 'Close to your best'],
  [{standing: 'other', changePct: 1, bestPct: 74}, 'Better than last time'],
  [{standing: 'other', changePct: -4, bestPct: 74}, 'Mostly in tune'],
])(
  'an accuracy of 70 with %j gives the headline "%s"',
  (comparison, expected) => {
    const session = {...SESSION, accuracyPct: 70};

    expect(getHeadline(session, createCoaching(session, 10, comparison))).toBe(
      expected,
    );
  },
);

test('the advice for a sparse session counts the sung notes', () => {
  expect(getAdvice(SESSION, createCoaching(SESSION, 4))).toMatch(
    /only the 4 of 10 notes/,
  );
});
