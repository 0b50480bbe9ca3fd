import {reduceToMonophonic} from '../reduceToMonophonic';
import {collectMeasures} from './collectMeasures';
import {expandRepeats} from './expandRepeats';
import {performScore} from './performScore';
import {readScoreNames} from './readScoreNames';
import {splitScore} from './splitScore';

const MIN_VOICE_NOTE_RATIO = 0.25;

/** A further voice with few notes and no lyrics is only a detail of the notation. */
function isOwnLine({notes}, firstVoice) {
  return (
    notes.length >= MIN_VOICE_NOTE_RATIO * firstVoice.notes.length ||
    notes.some(note => note.lyric)
  );
}

/** Returns a track for each voice, in the order of the part list and then of the voice numbers. */
function buildTracks(voices, partNames) {
  const partIds = new Set([
    ...partNames.keys(),
    ...voices.map(voice => voice.partId),
  ]);
  return [...partIds].flatMap(partId =>
    voices
      .filter(voice => voice.partId === partId)
      .sort((left, right) => left.voice - right.voice)
      .filter((voice, _, [firstVoice]) => isOwnLine(voice, firstVoice))
      .map(({notes}, index) => {
        const partName = partNames.get(partId) ?? '';
        return {
          name:
            index === 0 ? partName : `${partName || 'Voice'} (${index + 1})`,
          notes: reduceToMonophonic(notes),
        };
      }),
  );
}

/** @returns {import('../melodyTypes').ImportTask<import('../melodyTypes').FileContent>} */
export function* readMusicXml(xml) {
  const outline = splitScore(xml);
  const measures = yield* collectMeasures(outline);
  const {voices, tempoBpm} = performScore(measures, expandRepeats(measures));
  yield 1;
  const {title, author, partNames} = readScoreNames(outline.score);
  return {
    title,
    author,
    tempoBpm,
    tracks: buildTracks(voices, partNames),
    hasDrums: measures.some(measure => measure.hasDrums),
  };
}
