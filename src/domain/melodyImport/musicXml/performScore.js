import {createTempoMap, DEFAULT_TEMPO_BPM} from '../createTempoMap';

// Tuplet durations do not add up exactly in floating point.
const BEAT_TOLERANCE = 1e-6;

/** @typedef {{partId: string, voice: number, notes: import('../melodyTypes').SourceNote[]}} ScoreVoice */

const getVoiceKey = ({partId, voice}) => `${partId}:${voice}`;

/** Returns the tempo with which each measure begins in written order, which a jump restores. */
function listEntryTempos(measures) {
  let bpm = DEFAULT_TEMPO_BPM;
  return measures.map(({tempoChanges}) => {
    const entryBpm = bpm;
    bpm = createTempoMap(tempoChanges, bpm).getBpm(Infinity);
    return entryBpm;
  });
}

/** Returns each note's lyric in the lowest verse that its voice has in the measure. */
function selectLyrics(notes) {
  const firstVerses = new Map();
  for (const note of notes) {
    for (const {verse} of note.lyrics) {
      const key = getVoiceKey(note);
      firstVerses.set(key, Math.min(verse, firstVerses.get(key) ?? verse));
    }
  }
  return notes.map(
    note =>
      note.lyrics.find(
        ({verse}) => verse === firstVerses.get(getVoiceKey(note)),
      )?.text,
  );
}

function appendNote(notes, note) {
  const previous = notes.at(-1);
  const isTied =
    previous?.midi === note.midi &&
    (previous.isTieStart || note.isTieStop) &&
    Math.abs(previous.endBeat - note.startBeat) < BEAT_TOLERANCE;
  if (isTied) {
    previous.endBeat = note.endBeat;
    previous.isTieStart = note.isTieStart;
  } else {
    notes.push(note);
  }
}

/**
 * Lays the measures out in time, merging tied notes.
 * @param {import('./createPartReader').Measure[]} measures
 * @param {number[]} order Indices of `measures` in the order of play.
 * @returns {{voices: ScoreVoice[], tempoBpm: number}}
 */
export function performScore(measures, order) {
  const entryTempos = listEntryTempos(measures);
  const lyricsByMeasure = measures.map(({notes}) => selectLyrics(notes));
  const voices = new Map();
  const tempoChanges = [];
  let measureBeat = 0;
  let firstNoteBeat = Infinity;

  for (const measureIndex of order) {
    const measure = measures[measureIndex];
    tempoChanges.push({beat: measureBeat, bpm: entryTempos[measureIndex]});
    for (const {beat, bpm} of measure.tempoChanges) {
      tempoChanges.push({beat: measureBeat + beat, bpm});
    }
    for (const [noteIndex, note] of measure.notes.entries()) {
      const {partId, voice, midi, isTieStart, isTieStop} = note;
      const key = getVoiceKey(note);
      if (!voices.has(key)) {
        voices.set(key, {partId, voice, notes: []});
      }
      const startBeat = measureBeat + note.beat;
      firstNoteBeat = Math.min(firstNoteBeat, startBeat);
      appendNote(voices.get(key).notes, {
        startBeat,
        endBeat: startBeat + note.beatCount,
        midi,
        lyric: lyricsByMeasure[measureIndex][noteIndex],
        isTieStart,
        isTieStop,
      });
    }
    measureBeat += measure.beatCount;
  }

  const {convertToMs, getBpm} = createTempoMap(tempoChanges);
  const convertNote = ({startBeat, endBeat, midi, lyric}) => ({
    startMs: convertToMs(startBeat),
    endMs: convertToMs(endBeat),
    midi,
    lyric,
  });
  return {
    tempoBpm: getBpm(firstNoteBeat),
    voices: Array.from(voices.values(), voice => ({
      ...voice,
      notes: voice.notes.map(convertNote),
    })),
  };
}
