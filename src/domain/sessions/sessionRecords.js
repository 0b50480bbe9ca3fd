import {detectOctaveShift} from '../coaching/detectOctaveShift';

/**
 * @typedef {object} Session
 * @property {string} id
 * @property {string | null} layerId Null in free mode.
 * @property {string | null} layerTitle
 * @property {string} startedAt ISO 8601 in UTC.
 * @property {number} durationMs
 * @property {number} accuracyPct 0 if `scoredFrameCount` is 0.
 * @property {number | null} vibratoRateHz
 * @property {number | null} vibratoExtentCents
 * @property {number | null} meanOnsetMs
 * @property {string} recordingId
 * @property {number} noteCount Notes that the session covered, counting each loop iteration.
 * @property {number} hitNoteCount
 * @property {number} layerNoteCount
 * @property {number} sungLayerNoteCount Distinct notes of the layer that were sung.
 * @property {number} scoredFrameCount
 * @property {number} speedPct
 * @property {number} toleranceCents
 * @property {number} transposeSemitones
 * @property {number} octaveShiftSemitones How far the singer was from the melody, in whole octaves, or 0.
 * @property {number} snapshotRevision
 *
 * @typedef {object} Recording
 * @property {string} id
 * @property {string} sessionId
 * @property {string} filePath Relative to the document directory.
 * @property {number} durationMs
 * @property {number} sizeBytes
 */

// A larger deviation is a wrong note, not a tendency on the target note.
const MAX_TENDENCY_CENTS = 100;

function sumDeviationsByMidi(noteScores) {
  const rowsByMidi = new Map();
  for (const {midi, cents} of noteScores) {
    if (cents !== null && Math.abs(cents) <= MAX_TENDENCY_CENTS) {
      const [, noteCount, centsSum] = rowsByMidi.get(midi) ?? [midi, 0, 0];
      rowsByMidi.set(midi, [midi, noteCount + 1, centsSum + Math.round(cents)]);
    }
  }
  return [...rowsByMidi.values()];
}

function countSungLayerNotes(noteScores) {
  const sungNotes = noteScores.filter(({cents}) => cents !== null);
  return new Set(sungNotes.map(({noteIndex}) => noteIndex)).size;
}

/**
 * Builds the three records of a scored session. They share the snapshot's id.
 * @param {import('./sessionSnapshot').SessionSnapshot} snapshot
 * @param {import('../scoring/scoreSession').SessionScore} score
 * @param {{filePath: string, durationMs: number, sizeBytes: number}} audioFile
 */
export function createSessionRecords(snapshot, score, audioFile) {
  const {id, layerId, startedAt} = snapshot;
  const isFreeMode = layerId === null;
  const {accuracyPct, scoredFrameCount, noteScores} = score;

  return {
    session: {
      id,
      layerId,
      layerTitle: snapshot.layerTitle,
      startedAt,
      durationMs: audioFile.durationMs,
      accuracyPct,
      vibratoRateHz: score.vibrato?.rateHz ?? null,
      vibratoExtentCents: score.vibrato?.extentCents ?? null,
      meanOnsetMs: score.meanOnsetMs,
      recordingId: id,
      noteCount: noteScores.length,
      hitNoteCount: score.hitNoteCount,
      layerNoteCount: snapshot.notes.length,
      sungLayerNoteCount: isFreeMode ? 0 : countSungLayerNotes(noteScores),
      scoredFrameCount,
      speedPct: snapshot.speedPct,
      toleranceCents: snapshot.toleranceCents,
      transposeSemitones: snapshot.transposeSemitones,
      octaveShiftSemitones: detectOctaveShift(
        noteScores,
        snapshot.transposeSemitones,
      ),
      snapshotRevision: snapshot.revision,
    },
    recording: {id, sessionId: id, ...audioFile},
    practiceLog: {
      id,
      kind: 'pitch',
      date: snapshot.localDate,
      minutes: audioFile.durationMs / 60_000,
      bpmMax: null,
      accuracyPct: scoredFrameCount > 0 ? accuracyPct : null,
      sessionId: id,
      isFreeMode,
      scoredFrameCount,
      noteDeviations: isFreeMode ? [] : sumDeviationsByMidi(noteScores),
    },
  };
}
