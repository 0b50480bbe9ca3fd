import {assertNoteCount} from '../importErrors';
import {parseUltraStarLine} from './parseUltraStarLine';

/**
 * @typedef {object} UltraStarSong
 * @property {Map<string, string>} headers Keys are in upper case.
 * @property {Map<number, object[]>} voices The note lines by voice number, with absolute beats.
 *   The text of a note that starts a lyric line begins with a line feed.
 * @property {{beat: number, bpm: number}[]} tempoChanges
 */

const LINES_PER_STEP = 500;

/** @returns {import('../melodyTypes').ImportTask<UltraStarSong>} */
export function* collectSong(text) {
  const lines = text.split(/[\r\n]+/);
  const song = {headers: new Map(), voices: new Map(), tempoChanges: []};
  let voiceNumber = 1;
  let originBeat = 0;
  let isLineStart = true;
  let noteCount = 0;

  function addNote(note) {
    assertNoteCount(++noteCount);
    if (!song.voices.has(voiceNumber)) {
      song.voices.set(voiceNumber, []);
    }
    song.voices.get(voiceNumber).push({
      ...note,
      beat: originBeat + note.beat,
      text: isLineStart ? `\n${note.text}` : note.text,
    });
    isLineStart = false;
  }

  for (let index = 0; index < lines.length; index++) {
    const line = parseUltraStarLine(lines[index]);
    if (line.type === 'end') {
      break;
    }
    if (line.type === 'note') {
      addNote(line);
    } else if (line.type === 'header') {
      song.headers.set(line.key, line.value);
    } else if (line.type === 'tempo') {
      song.tempoChanges.push({beat: originBeat + line.beat, bpm: line.bpm});
    } else if (line.type === 'voice') {
      voiceNumber = line.voiceNumber;
      originBeat = 0;
      isLineStart = true;
    } else if (line.type === 'lineBreak') {
      const isRelative = /^yes$/i.test(song.headers.get('RELATIVE'));
      originBeat += isRelative ? line.relativeBeat : 0;
      isLineStart = true;
    }
    if (index % LINES_PER_STEP === 0) {
      yield index / lines.length;
    }
  }
  return song;
}
