import {createTempoMap, isValidTempo} from '../createTempoMap';
import {delimitWords} from '../delimitWords';
import {createDamagedFileError} from '../importErrors';
import {joinSyllables} from '../joinSyllables';
import {reduceToMonophonic} from '../reduceToMonophonic';
import {collectSong} from './collectSong';
import {mergeSpokenSyllables} from './mergeSpokenSyllables';
import {parseDecimal} from './parseUltraStarLine';

const MIDI_OF_PITCH_ZERO = 60;
// The BPM header counts groups of four note beats.
const BEATS_PER_HEADER_BEAT = 4;
// Authors multiply the tempo by a power of two to get a finer grid.
const MAX_MUSICAL_TEMPO_BPM = 180;
const MAX_MAJOR_VERSION = 1;
const BOTH_SINGERS_VOICE_NUMBER = 3;

function readTiming({headers, tempoChanges}) {
  const headerBpm = parseDecimal(headers.get('BPM'));
  const gapMs = parseDecimal(headers.get('GAP')) || 0;
  if (!isValidTempo(headerBpm)) {
    throw createDamagedFileError(`Invalid BPM header ${headerBpm}`);
  }
  const tempoMap = createTempoMap(
    tempoChanges.map(({beat, bpm}) => ({
      beat,
      bpm: bpm * BEATS_PER_HEADER_BEAT,
    })),
    headerBpm * BEATS_PER_HEADER_BEAT,
  );
  let tempoBpm = headerBpm;
  while (tempoBpm > MAX_MUSICAL_TEMPO_BPM) {
    tempoBpm /= 2;
  }
  return {tempoBpm, convertToMs: beat => gapMs + tempoMap.convertToMs(beat)};
}

/** In older duets an unnamed third voice holds the lines that both singers sing. */
function listVoices({headers, voices}) {
  const hasSharedVoice = voices.size === 3 && !headers.has('P3');
  const sharedLines = hasSharedVoice && voices.get(BOTH_SINGERS_VOICE_NUMBER);
  const entries = [...voices].sort(([left], [right]) => left - right);
  if (!sharedLines) {
    return entries;
  }
  return entries
    .filter(([voiceNumber]) => voiceNumber !== BOTH_SINGERS_VOICE_NUMBER)
    .map(([voiceNumber, lines]) => [voiceNumber, lines.concat(sharedLines)]);
}

function buildNotes(noteLines, convertToMs) {
  const lyrics = mergeSpokenSyllables(
    joinSyllables(delimitWords(noteLines).map(line => line.text)),
    noteLines,
  );
  const notes = noteLines.map(({beat, beatCount, pitch}, index) => ({
    startMs: convertToMs(beat),
    endMs: convertToMs(beat + beatCount),
    midi: MIDI_OF_PITCH_ZERO + pitch,
    lyric: lyrics[index],
  }));
  return reduceToMonophonic(
    notes.filter((_, index) => noteLines[index].isPitched),
  );
}

/** @returns {import('../melodyTypes').ImportTask<import('../melodyTypes').FileContent>} */
export function* readUltraStar(text) {
  const song = yield* collectSong(text);
  const {headers} = song;
  if (parseInt(headers.get('VERSION'), 10) > MAX_MAJOR_VERSION) {
    throw createDamagedFileError(`Unknown VERSION ${headers.get('VERSION')}`);
  }
  const {tempoBpm, convertToMs} = readTiming(song);
  return {
    title: headers.get('TITLE') ?? '',
    author: headers.get('ARTIST') ?? '',
    tempoBpm,
    tracks: listVoices(song).map(([voiceNumber, noteLines]) => ({
      name:
        headers.get(`P${voiceNumber}`) ??
        headers.get(`DUETSINGERP${voiceNumber}`) ??
        '',
      notes: buildNotes(noteLines, convertToMs),
    })),
  };
}
