import {useState} from 'react';
import {View} from 'react-native';
import Chip from '../../components/common/Chip';
import {formatSigned} from '../../domain/format/formatText';
import {useStyles} from '../../hooks/useStyles';
import LyricsLine from './LyricsLine';
import PositionBar from './PositionBar';
import createStyles from './Practice.style';
import {KeySheet, SpeedSheet} from './SetupSheets';

/** The lyrics, the progress indicator and the action row of the selected layer. */
export default function MelodyControls({layer, options, audio}) {
  const styles = useStyles(createStyles);
  const [openSheet, setOpenSheet] = useState(null);
  const {setup, isLyricsVisible} = options;
  const {timeline, referencePlayhead} = audio;
  const isIdle = audio.status === 'idle';
  const hasLyrics = layer.notes.some(note => note.lyric);
  const showsLyrics = hasLyrics && isLyricsVisible;
  const closeSheet = () => setOpenSheet(null);

  function changeChoices(changes) {
    audio.stopReferencePlayback();
    options.updateChoices(changes);
  }

  return (
    <>
      {showsLyrics && (
        <LyricsLine
          notes={layer.notes}
          timeline={timeline}
          time={referencePlayhead.time}
          isRunning={!isIdle || audio.isPlayingReference}
        />
      )}
      <PositionBar
        durationMs={layer.durationMs}
        setup={setup}
        timeline={timeline}
        time={referencePlayhead.time}
        isEnabled={isIdle}
        onPreview={audio.previewPosition}
        onChange={changeChoices}
      />
      <View style={styles.actionRow}>
        <Chip
          role="switch"
          aria-checked={showsLyrics}
          icon="text"
          label="Lyrics"
          isActive={showsLyrics}
          disabled={!hasLyrics}
          onPress={options.toggleLyrics}
          style={styles.action}
        />
        <Chip
          role="switch"
          aria-checked={setup.loop !== null}
          icon="repeat"
          label="Loop"
          isActive={setup.loop !== null}
          isReadOnly={!isIdle}
          onPress={options.toggleLoop}
          style={styles.action}
        />
        <Chip
          aria-label={`Speed, ${setup.speedPct}%`}
          icon="speedometer"
          label={`${setup.speedPct / 100}×`}
          isActive={setup.speedPct !== 100}
          isReadOnly={!isIdle}
          onPress={() => setOpenSheet('speed')}
          style={styles.action}
        />
        <Chip
          icon="music-accidental-sharp"
          label={`Key ${formatSigned(setup.transposeSemitones)}`}
          isActive={setup.transposeSemitones !== 0}
          isReadOnly={!isIdle}
          onPress={() => setOpenSheet('key')}
          style={styles.action}
        />
      </View>
      <SpeedSheet
        isVisible={openSheet === 'speed'}
        layer={layer}
        options={options}
        onClose={closeSheet}
      />
      <KeySheet
        isVisible={openSheet === 'key'}
        layer={layer}
        options={options}
        onClose={closeSheet}
      />
    </>
  );
}
