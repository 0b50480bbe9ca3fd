import {View} from 'react-native';
import Card from '../../components/common/Card';
import IconButton from '../../components/common/IconButton';
import Text from '../../components/common/Text';
import PianoRoll from '../../components/feature/pianoRoll/PianoRoll';
import {formatCount, formatDuration} from '../../domain/format/formatText';
import {
  findNoteIndexFrom,
  getMelodyDurationMs,
  getMidiRange,
} from '../../domain/layers/noteQueries';
import {fitViewport} from '../../domain/pianoRoll/pitchViewport';
import {formatNoteRange} from '../../domain/pitch/noteNames';
import {useObservable} from '../../hooks/useObservable';
import {useStyles} from '../../hooks/useStyles';
import createStyles from './MelodyImport.style';
import {usePreviewPlayback} from './usePreviewPlayback';

const PLAYHEAD_RATIO = 0.08;
const UPCOMING_NOTE_COUNT = 24;

/** The words from the current note on. */
function UpcomingLyrics({notes, time}) {
  const styles = useStyles(createStyles);
  const index = useObservable(time, timeMs => findNoteIndexFrom(notes, timeMs));
  const words = notes
    .slice(index, index + UPCOMING_NOTE_COUNT)
    .map(note => (note.lyric ? `${note.lyric} ` : ''))
    .join('')
    .replace(/- /g, '');
  return (
    <Text color="accentText" numberOfLines={1} style={styles.lyrics}>
      {words || ' '}
    </Text>
  );
}

/** Draws and plays the notes that the import will save. */
export default function TrackPreview({name, notes}) {
  const styles = useStyles(createStyles);
  const {reference, isPlaying, togglePlayback} = usePreviewPlayback(notes);
  const range = getMidiRange(notes);
  const summary = [
    formatCount(notes.length, 'note'),
    formatDuration(getMelodyDurationMs(notes)),
    formatNoteRange(range.minMidi, range.maxMidi),
  ].join(' · ');

  return (
    <Card isPadded={false} style={styles.preview}>
      <View style={styles.previewHeader}>
        <View style={styles.filling}>
          <Text variant="strong" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="detail" color="mutedText">
            {summary}
          </Text>
        </View>
        <IconButton
          icon={isPlaying ? 'stop' : 'play'}
          label={isPlaying ? 'Stop preview' : 'Play preview'}
          variant="gradient"
          onPress={togglePlayback}
        />
      </View>
      <PianoRoll
        label={`Notes of ${name}: ${summary}`}
        viewport={fitViewport(range)}
        playheadRatio={PLAYHEAD_RATIO}
        reference={reference}
        voice={null}
        style={styles.roll}
      />
      {notes.some(note => note.lyric) && (
        <UpcomingLyrics notes={notes} time={reference.time} />
      )}
    </Card>
  );
}
