import {SEMITONES_PER_OCTAVE} from '../../pitch/pitchConversion';
import {normalizeText} from '../normalizeText';
import {findChild, listChildren, readNumber, readText} from './xmlElements';

// The index of a letter is its distance from C in semitones.
const STEP_LETTERS = [...'C D EF G A B'];
const VERSE_NUMBER_PREFIX = /^\d+\.\s*/;

function readMidiNumber(pitch) {
  const letter = readText(pitch, 'step').toUpperCase();
  const semitones = STEP_LETTERS.indexOf(letter);
  const octave = readNumber(pitch, 'octave');
  if (semitones < 0 || octave === undefined) {
    return null;
  }
  const alteration = Math.round(readNumber(pitch, 'alter') ?? 0);
  return (octave + 1) * SEMITONES_PER_OCTAVE + semitones + alteration;
}

function readLyric(lyric, index) {
  // Several texts are syllables elided onto one note.
  const texts = listChildren(lyric, 'text').map(element => element.text);
  const text = normalizeText(texts.join(' ')).replace(VERSE_NUMBER_PREFIX, '');
  const syllabic = listChildren(lyric, 'syllabic').at(-1)?.text;
  const isWordOpen = syllabic === 'begin' || syllabic === 'middle';
  return {
    // Some programs write the number as "part1verse2".
    verse: Number(/\d{1,3}$/.exec(lyric.attributes.number)?.[0] ?? index + 1),
    text: isWordOpen && /[^-]$/.test(text) ? `${text}-` : text,
  };
}

/**
 * @param {import('./xmlElements').XmlElement} note
 * @returns {{midi: number, lyrics: {verse: number, text: string}[], isTieStart: boolean, isTieStop: boolean} | null}
 *   With the written pitch. Null for a rest, an unpitched note and a cue note.
 */
export function readNote(note) {
  const midi = readMidiNumber(findChild(note, 'pitch'));
  if (midi === null || findChild(note, 'cue')) {
    return null;
  }
  const tieTypes = listChildren(note, 'tie')
    .concat(listChildren(findChild(note, 'notations'), 'tied'))
    .map(tie => tie.attributes.type);
  return {
    midi,
    lyrics: listChildren(note, 'lyric')
      .map(readLyric)
      .filter(({text}) => text !== ''),
    isTieStart: tieTypes.includes('start'),
    isTieStop: tieTypes.includes('stop'),
  };
}
