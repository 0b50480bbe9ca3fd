import {View} from 'react-native';
import Text from '../../../components/common/Text';
import {findNoteIndexFrom} from '../../../domain/layers/noteQueries';
import {
  formatSyllable,
  splitPhrases,
} from '../../../domain/layers/splitPhrases';
import {findFirstIndex} from '../../../domain/math/findFirstIndex';
import {useObservable} from '../../../hooks/useObservable';
import styles from './style';

// The next phrase appears during the end of this one, so that its first word can be read in time.
const READ_AHEAD_MS = 350;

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

  return (
    <View style={styles.line}>
      <Text
        variant="heading"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={1.1}
        style={styles.text}>
        {notes.slice(startIndex, endIndex).map(
          ({lyric}, offset) =>
            lyric && (
              <Text
                key={offset}
                variant="heading"
                color={getSyllableColor(startIndex + offset, currentIndex)}
                maxFontSizeMultiplier={1.1}
                style={styles.text}>
                {formatSyllable(lyric)}
              </Text>
            ),
        )}
      </Text>
    </View>
  );
}
