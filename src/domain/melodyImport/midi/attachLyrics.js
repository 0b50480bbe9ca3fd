import {findFirstIndex} from '../../math/findFirstIndex';
import {joinSyllables} from '../joinSyllables';

// The wide tolerance serves karaoke files that show each syllable ahead of its note.
const TOLERANCES_MS = [60, 250];
const MIN_ALIGNED_RATIO = 0.5;

const hasWords = ({text}) => /[^\s/\\]/.test(text);

/** Returns the index of the note that starts nearest to `timeMs`, or null beyond `toleranceMs`. */
function findNearestNoteIndex(notes, timeMs, toleranceMs) {
  const getDistanceMs = index =>
    Math.abs((notes[index]?.startMs ?? Infinity) - timeMs);
  const nextIndex = findFirstIndex(notes, note => note.startMs >= timeMs);
  const index =
    getDistanceMs(nextIndex - 1) < getDistanceMs(nextIndex)
      ? nextIndex - 1
      : nextIndex;
  return getDistanceMs(index) <= toleranceMs ? index : null;
}

/** Finds the track whose onsets agree best with the syllables: few of either are left over. */
function findBestAlignment(tracks, syllables, toleranceMs) {
  let best = null;
  for (const track of tracks) {
    const noteIndices = syllables
      .map(({timeMs}) => findNearestNoteIndex(track.notes, timeMs, toleranceMs))
      .filter(index => index !== null);
    const score =
      new Set(noteIndices).size / (syllables.length + track.notes.length);
    if (
      noteIndices.length >= MIN_ALIGNED_RATIO * syllables.length &&
      score > (best?.score ?? 0)
    ) {
      best = {track, score, toleranceMs};
    }
  }
  return best;
}

function writeLyrics({track: {notes}, toleranceMs}, lyrics) {
  const fragments = notes.map(() => '');
  let lastIndex = 0;
  for (const lyric of lyrics) {
    const index = hasWords(lyric)
      ? findNearestNoteIndex(notes, lyric.timeMs, toleranceMs)
      : null;
    // A line break, or a syllable without a note, ends the previous word.
    lastIndex = index ?? lastIndex;
    fragments[lastIndex] += index === null ? ' ' : lyric.text;
  }
  joinSyllables(fragments).forEach((lyric, index) => {
    notes[index].lyric = lyric;
  });
}

/**
 * Writes `lyrics` onto the notes of the track that sings them, if there is one.
 * @param {{timeMs: number, text: string}[]} lyrics
 * @param {import('../melodyTypes').MelodyTrack[][]} trackGroups The candidates, in order of preference.
 */
export function attachLyrics(lyrics, trackGroups) {
  const syllables = lyrics.filter(hasWords);
  for (const tracks of trackGroups) {
    for (const toleranceMs of TOLERANCES_MS) {
      const alignment = findBestAlignment(tracks, syllables, toleranceMs);
      if (alignment) {
        writeLyrics(alignment, lyrics);
        return;
      }
    }
  }
}
