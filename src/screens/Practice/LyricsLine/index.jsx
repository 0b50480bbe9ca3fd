import {View} from 'react-native';
import Text from '../../../components/common/Text';
import {formatSyllable} from '../../../domain/layers/lyrics';
import {findNoteIndexFrom} from '../../../domain/layers/noteQueries';
import {splitPhrases} from '../../../domain/layers/splitPhrases';
import {clamp} from '../../../domain/math/clamp';
import {findFirstIndex} from '../../../domain/math/findFirstIndex';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import {useObservable} from '../../../hooks/useObservable';
import styles from './style';

// The next phrase appears during the end of this one, so that its first word can be read in time.
const READ_AHEAD_MS = 350;
const FONT_SIZE_RANGE = {min: 12, max: 20};
// Slightly more than the heading font's mean, in em.
const CHARACTER_WIDTH = 0.53;

/** Estimates the font size at which `syllables` fill one line of `width`. */
function fitFontSize(syllables, width) {
  const textWidth = CHARACTER_WIDTH * Math.max(1, syllables.join('').length);
  const {min, max} = FONT_SIZE_RANGE;
  return clamp(width / textWidth, min, max);
}

function getSyllableColor(index, currentIndex) {
  if (index === currentIndex) {
    return 'accent';
  }
  return index < currentIndex ? 'text' : 'mutedText';
}

/** Returns the index of the note whose syllable is due: an earlier one within a melisma. */
function findSyllableIndex(notes, positionMs) {
  let index = Math.min(notes.length - 1, findNoteIndexFrom(notes, positionMs));
  while (index > 0 && !notes[index].lyric) {
    index -= 1;
  }
  return index;
}

/** The current phrase, with its current syllable highlighted. */
export default function LyricsLine({notes, timeline, time, isRunning}) {
  const phrases = splitPhrases(notes);
  const phraseIndex = useObservable(time, timeMs => {
    const positionMs = timeline.getLayerPositionMs(
      timeMs + (isRunning ? READ_AHEAD_MS : 0),
    );
    return Math.min(
      phrases.length - 1,
      findFirstIndex(phrases, ({endMs}) => endMs > Math.round(positionMs)),
    );
  });
  const currentIndex = useObservable(time, timeMs =>
    findSyllableIndex(notes, Math.round(timeline.getLayerPositionMs(timeMs))),
  );
  const {startIndex, endIndex} = phrases[phraseIndex];
  const syllables = notes
    .slice(startIndex, endIndex)
    .map(({lyric}) => (lyric ? formatSyllable(lyric) : ''));
  const [{width}, handleLayout] = useLayoutSize();
  const textProps = {
    variant: 'heading',
    allowFontScaling: false,
    style: {fontSize: fitFontSize(syllables, width)},
  };

  return (
    <View onLayout={handleLayout} style={styles.line}>
      <Text {...textProps} isCentered numberOfLines={1} adjustsFontSizeToFit>
        {syllables.map((syllable, offset) => (
          <Text
            key={offset}
            {...textProps}
            color={getSyllableColor(startIndex + offset, currentIndex)}>
            {syllable}
          </Text>
        ))}
      </Text>
    </View>
  );
}
