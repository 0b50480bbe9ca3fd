import {computeSum} from '../../math/statistics';
import {SEMITONES_PER_OCTAVE} from '../../pitch/pitchConversion';
import {readNote} from './readNote';
import {readRepeatMarks} from './readRepeatMarks';
import {readTempo} from './readTempo';
import {findChild, readNumber, readText} from './xmlElements';

/**
 * Beats are quarter notes from the start of the measure.
 *
 * @typedef {object} ScoreNote
 * @property {string} partId
 * @property {number} voice
 * @property {number} beat
 * @property {number} beatCount
 * @property {number} midi The sounding pitch.
 * @property {{verse: number, text: string}[]} lyrics
 * @property {boolean} isTieStart
 * @property {boolean} isTieStop
 *
 * @typedef {object} Measure
 * @property {number} beatCount
 * @property {ScoreNote[]} notes The top note of each chord.
 * @property {{beat: number, bpm: number}[]} tempoChanges
 * @property {import('./readRepeatMarks').RepeatMarks} marks
 * @property {boolean} hasDrums
 */

const MARK_ELEMENT_NAMES = ['barline', 'direction', 'sound'];

/** Returns the part's settings after an attributes element. */
function applyAttributes(settings, attributes) {
  const divisions = readNumber(attributes, 'divisions');
  const transpose = findChild(attributes, 'transpose');
  const time = findChild(attributes, 'time');
  const numerator = computeSum(readText(time, 'beats').split('+').map(Number));
  const meterBeatCount = (4 * numerator) / readNumber(time, 'beat-type');
  return {
    divisions: divisions > 0 ? divisions : settings.divisions,
    meterBeatCount:
      meterBeatCount > 0 ? meterBeatCount : settings.meterBeatCount,
    transposeSemitones: transpose
      ? Math.round(
          (readNumber(transpose, 'chromatic') ?? 0) +
            (readNumber(transpose, 'octave-change') ?? 0) *
              SEMITONES_PER_OCTAVE,
        )
      : settings.transposeSemitones,
  };
}

/** Adds a note, or merges it with the notes of its chord, whose lyrics may be on any of them. */
function addNote(notes, note) {
  const previous = notes.at(-1);
  if (previous?.beat !== note.beat || previous.voice !== note.voice) {
    notes.push(note);
    return;
  }
  notes[notes.length - 1] = {
    ...(note.midi > previous.midi ? note : previous),
    lyrics: previous.lyrics.length > 0 ? previous.lyrics : note.lyrics,
  };
}

/**
 * Returns a function that reads the measures of one part. Call it in score order, because divisions,
 * meter and transposition carry over.
 * @returns {(elements: import('./xmlElements').XmlElement[]) => Measure}
 */
export function createPartReader(partId) {
  let settings = {divisions: 1, meterBeatCount: 4, transposeSemitones: 0};

  const readBeatCount = element =>
    Math.max(0, readNumber(element, 'duration') ?? 0) / settings.divisions;

  return function readMeasure(elements) {
    const measure = {notes: [], tempoChanges: [], marks: {}, hasDrums: false};
    let beat = 0;
    let endBeat = 0;
    let chord = {beat, voice: 1};

    function readNoteElement(element) {
      const beatCount = readBeatCount(element);
      if (!findChild(element, 'chord')) {
        chord = {beat, voice: readNumber(element, 'voice') ?? 1};
        beat += beatCount;
      }
      const note = readNote(element);
      if (note) {
        const midi = note.midi + settings.transposeSemitones;
        addNote(measure.notes, {...note, ...chord, partId, beatCount, midi});
      }
      measure.hasDrums ||= Boolean(findChild(element, 'unpitched'));
    }

    for (const element of elements) {
      if (element.name === 'note' && !findChild(element, 'grace')) {
        readNoteElement(element);
      } else if (element.name === 'backup') {
        beat = Math.max(0, beat - readBeatCount(element));
      } else if (element.name === 'forward') {
        beat += readBeatCount(element);
      } else if (element.name === 'attributes') {
        settings = applyAttributes(settings, element);
      } else if (MARK_ELEMENT_NAMES.includes(element.name)) {
        Object.assign(measure.marks, readRepeatMarks(element));
        const bpm = readTempo(element);
        if (bpm) {
          measure.tempoChanges.push({beat, bpm});
        }
      }
      endBeat = Math.max(endBeat, beat);
    }
    return {...measure, beatCount: endBeat || settings.meterBeatCount};
  };
}
