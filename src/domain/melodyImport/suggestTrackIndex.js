import {computeMean, computeSum} from '../math/statistics';

const MELODY_NAME =
  /\b(melod|vocal|vox|voice$|voce|voix|voz|canto|singstimme|gesang|sopran)/i;
// Relative to the best track. Below them, a track has stray words or is a short fill.
const MIN_LYRIC_COUNT_RATIO = 0.5;
const MIN_SOUNDING_TIME_RATIO = 1 / 3;
// Tracks whose mean pitches are this close count as equally high, and the first one wins.
const PITCH_TOLERANCE_SEMITONES = 1;

function describeTrack({name, notes}, index) {
  return {
    index,
    name,
    lyricCount: notes.filter(note => note.lyric).length,
    soundingMs: computeSum(notes.map(note => note.durationMs)),
    meanMidi: computeMean(notes.map(note => note.midi)),
  };
}

const findMax = (tracks, key) =>
  tracks.reduce((max, track) => Math.max(max, track[key]), -Infinity);

function findTrackWithLyrics(tracks) {
  const minCount = MIN_LYRIC_COUNT_RATIO * findMax(tracks, 'lyricCount');
  return tracks.find(({lyricCount}) => lyricCount > minCount);
}

function findTopVoice(tracks) {
  const minMs = MIN_SOUNDING_TIME_RATIO * findMax(tracks, 'soundingMs');
  const voices = tracks.filter(({soundingMs}) => soundingMs >= minMs);
  const minMidi = findMax(voices, 'meanMidi') - PITCH_TOLERANCE_SEMITONES;
  return voices.find(({meanMidi}) => meanMidi >= minMidi);
}

/**
 * Returns the index of the likely melody: the track with the lyrics, else the one named as a melody
 * or a voice, else the top voice.
 * @param {import('./melodyTypes').MelodyTrack[]} melodyTracks None is empty.
 */
export function suggestTrackIndex(melodyTracks) {
  const tracks = melodyTracks.map(describeTrack);
  const track =
    findTrackWithLyrics(tracks) ??
    tracks.find(({name}) => MELODY_NAME.test(name)) ??
    findTopVoice(tracks);
  return track.index;
}
