import {
  DAMAGED_FILE_TEXT,
  SUPPORTED_FORMATS_TEXT,
} from '../../constants/importText';
import {
  formatCount,
  formatDuration,
  formatSize,
} from '../../domain/format/formatText';
import {LAYER_LIMITS} from '../../domain/layers/layerRules';
import {IMPORT_LIMITS} from '../../domain/melodyImport/importErrors';
import {normalizeText} from '../../domain/melodyImport/normalizeText';
import {formatNoteRange} from '../../domain/pitch/noteNames';

const MIN_REPORTED_SILENCE_MS = 1000;
const MAX_FILE_NOTES = formatCount(IMPORT_LIMITS.maxNoteCount, 'note');
const MAX_LAYER_NOTES = formatCount(LAYER_LIMITS.maxNoteCount, 'note');
const LAYER_RANGE = formatNoteRange(LAYER_LIMITS.minMidi, LAYER_LIMITS.maxMidi);

const ERROR_TEXTS = {
  fileDamaged: {title: DAMAGED_FILE_TEXT, message: SUPPORTED_FORMATS_TEXT},
  fileUnreadable: {
    title: 'The file couldn’t be opened',
    message: 'Go back and choose it again.',
  },
  drumsOnly: {
    title: 'This file has only drums',
    message: 'Choose a file with a vocal or an instrument that plays the tune.',
  },
  noPitchedNotes: {
    title: 'This file has no notes to sing',
    message: 'It holds only rests or spoken words. Choose a file with a tune.',
  },
  archiveTooLarge: {
    title: 'This score is too large',
    message: `It unpacks to more than ${formatSize(IMPORT_LIMITS.maxInflatedBytes)}. Export only the part you sing, then import that.`,
  },
  tooManyNotes: {
    title: 'This file has too many notes',
    message: `Pitchline reads up to ${MAX_FILE_NOTES}. Export only the part you sing, then import that.`,
  },
  tooManyRepeats: {
    title: 'This score repeats too many times',
    message: `With its repeats it runs past ${MAX_FILE_NOTES}. Check the repeat signs, then export it again.`,
  },
};

/** @returns {{title: string, message: string}} */
export const getErrorText = error =>
  ERROR_TEXTS[error.code] ?? ERROR_TEXTS.fileDamaged;

/** Returns a name for each track, with a number where it is missing or repeated. */
export function listTrackNames(tracks) {
  const countsByName = new Map();
  return tracks.map((track, index) => {
    const name = track.name || `Track ${index + 1}`;
    const count = (countsByName.get(name) ?? 0) + 1;
    countsByName.set(name, count);
    return count === 1 ? name : `${name} (${count})`;
  });
}

/** Returns the title for a file that has none: its name without the extension. */
export function getDefaultTitle(fileName) {
  const stem = (fileName ?? '').replace(/\.\w+$/, '');
  const isSlug = !stem.includes(' ') && stem === stem.toLowerCase();
  const title = normalizeText(stem.replace(isSlug ? /[_-]/g : /_/g, ' '));
  return (
    title.replace(/^./u, letter => letter.toUpperCase()) || 'Imported melody'
  );
}

export function getCutDialog(excessNoteCount) {
  return {
    title: `Import the first ${MAX_LAYER_NOTES}?`,
    message: `That is the most a layer holds, so the last ${formatCount(excessNoteCount, 'note')} of this track will be left out.`,
    confirmLabel: 'Import them',
  };
}

/**
 * @param {import('../../domain/melodyImport/fitting/fitTrack').Adjustments} adjustments
 * @returns {string[]} One sentence for each change, the losses first.
 */
export function describeAdjustments(adjustments, tempoBpm) {
  const {excessNoteCount, removedCount, octaveShift, foldedCount} = adjustments;
  const {lengthenedCount, shortenedLyricCount, trimmedSilenceMs} = adjustments;
  return [
    excessNoteCount > 0 &&
      `Left out the last ${formatCount(excessNoteCount, 'note')}: a layer holds ${MAX_LAYER_NOTES}.`,
    adjustments.isDurationCut &&
      `Cut at ${LAYER_LIMITS.maxDurationMs / 60_000} minutes, the longest a layer can be.`,
    removedCount > 0 &&
      `Left out ${formatCount(removedCount, 'note')} too fast to sing.`,
    octaveShift !== 0 &&
      `Moved the melody ${octaveShift > 0 ? 'up' : 'down'} ${formatCount(Math.abs(octaveShift), 'octave')} to fit ${LAYER_RANGE}.`,
    foldedCount > 0 &&
      `Changed the octave of ${formatCount(foldedCount, 'note')} outside ${LAYER_RANGE}.`,
    lengthenedCount > 0 &&
      `Lengthened ${formatCount(lengthenedCount, 'very short note')}.`,
    trimmedSilenceMs >= MIN_REPORTED_SILENCE_MS &&
      `Skipped ${formatDuration(trimmedSilenceMs)} of silence at the start.`,
    shortenedLyricCount > 0 &&
      `Shortened ${formatCount(shortenedLyricCount, 'long lyric')}.`,
    adjustments.isTitleShortened && 'Shortened the title.',
    adjustments.isAuthorShortened && 'Shortened the author’s name.',
    adjustments.isTempoChanged &&
      `Set the tempo to ${tempoBpm} BPM. It plays at the same speed.`,
  ].filter(Boolean);
}
