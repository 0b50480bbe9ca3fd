import {createDamagedFileError} from '../importErrors';

/**
 * @typedef {{type: 'header', key: string, value: string}
 *   | {type: 'note', isPitched: boolean, beat: number, beatCount: number, pitch: number, text: string}
 *   | {type: 'lineBreak', relativeBeat: number}
 *   | {type: 'tempo', beat: number, bpm: number}
 *   | {type: 'voice', voiceNumber: number}
 *   | {type: 'end' | 'other'}} UltraStarLine
 */

const HEADER = /^#([^:]*):(.*)$/;
// Only the first space after the pitch is a separator; further ones belong to the text.
const NOTE = /^([:*FRG])\s*(-?\d+)\s+(-?\d+)\s+(-?\d+)(?:\s(.*))?$/;
const NOTE_START = /^[:*]\s*-?\d/;
const LINE_BREAK = /^-\s*(-?\d+)(?:\s+(-?\d+))?/;
const TEMPO = /^B\s+(\d+)\s+([\d.,]+)/;
const VOICE = /^P\s*([1-9])\s*$/;
const END = /^E\s*$/;

/** Parses a number with a decimal point or a decimal comma. */
export const parseDecimal = text => parseFloat(text?.replace(',', '.'));

function parseControlLine(line) {
  const header = HEADER.exec(line);
  if (header) {
    const key = header[1].trim().toUpperCase();
    return {type: 'header', key, value: header[2].trim()};
  }
  const lineBreak = LINE_BREAK.exec(line);
  if (lineBreak) {
    const relativeBeat = Number(lineBreak[2] ?? lineBreak[1]);
    return {type: 'lineBreak', relativeBeat};
  }
  const tempo = TEMPO.exec(line);
  if (tempo) {
    return {type: 'tempo', beat: Number(tempo[1]), bpm: parseDecimal(tempo[2])};
  }
  const voice = VOICE.exec(line);
  if (voice) {
    return {type: 'voice', voiceNumber: Number(voice[1])};
  }
  return {type: END.test(line) ? 'end' : 'other'};
}

/** @returns {UltraStarLine} Throws for a malformed note, which would otherwise go missing. */
export function parseUltraStarLine(indentedLine) {
  const line = indentedLine.trimStart();
  const note = NOTE.exec(line);
  if (note) {
    const [, kind, beat, beatCount, pitch, text = ''] = note;
    return {
      type: 'note',
      isPitched: kind === ':' || kind === '*',
      beat: Number(beat),
      beatCount: Number(beatCount),
      pitch: Number(pitch),
      text,
    };
  }
  if (NOTE_START.test(line)) {
    throw createDamagedFileError(`Malformed note line "${line.slice(0, 40)}"`);
  }
  return parseControlLine(line);
}
