import {View} from 'react-native';
import Chip from '../../components/common/Chip';
import IconButton from '../../components/common/IconButton';
import Text from '../../components/common/Text';
import TransportButton from '../../components/common/TransportButton';
import {formatDuration} from '../../domain/format/formatText';
import {useObservable} from '../../hooks/useObservable';
import {useStyles} from '../../hooks/useStyles';
import createStyles from './Practice.style';

const BUTTON_SIZE = 62;

const RECORD_BUTTONS = {
  idle: {icon: 'microphone', label: 'Record'},
  starting: {icon: 'stop', label: 'Stop'},
  recording: {icon: 'stop', label: 'Stop'},
  saving: {icon: 'timer-sand', label: 'Saving'},
};

const selectSeconds = ({timeMs}) => Math.floor(timeMs / 1000);

function ElapsedTime({monitor}) {
  const seconds = useObservable(monitor.readout, selectSeconds);
  return (
    <Text testID="elapsed-time" variant="heading" isTabular>
      {formatDuration(seconds * 1000)}
    </Text>
  );
}

function getGuideText({isAudible, needsHeadphones}) {
  if (needsHeadphones) {
    return 'Guide needs headphones';
  }
  return isAudible ? 'Guide on' : 'Guide off';
}

function Caption({style, children}) {
  return (
    <Text
      aria-hidden
      variant="caption"
      color="mutedText"
      maxFontSizeMultiplier={1}
      style={style}>
      {children}
    </Text>
  );
}

/** Record, between the guide and Listen, or in free mode between the song picker and the time. */
export default function Transport({hasLayer, isLoading, audio, onPickLayer}) {
  const styles = useStyles(createStyles);
  const {status, audibility, isPlayingReference} = audio;
  const isIdle = status === 'idle';

  const recordButton = (
    <TransportButton
      {...RECORD_BUTTONS[status]}
      size={BUTTON_SIZE}
      isActive={!isIdle}
      disabled={isLoading || status === 'saving'}
      onPress={isIdle ? audio.startRecording : audio.stopRecording}
    />
  );

  if (!hasLayer) {
    return (
      <View style={[styles.transport, styles.freeTransport]}>
        <View style={styles.freeSide}>
          <Chip
            icon="music-note"
            label="Pick a song"
            isActive
            disabled={!isIdle}
            onPress={onPickLayer}
          />
        </View>
        {recordButton}
        <View style={styles.freeSide}>
          {status === 'recording' ? (
            <ElapsedTime monitor={audio.monitor} />
          ) : (
            <Caption>
              {status === 'saving' ? 'Scoring…' : 'Record for a score'}
            </Caption>
          )}
        </View>
      </View>
    );
  }

  return (
    <View style={styles.transport}>
      <View style={styles.transportLeft}>
        <Caption style={styles.guideCaption}>
          {audibility.needsHeadphones
            ? 'Headphone guide'
            : getGuideText(audibility)}
        </Caption>
        <IconButton
          icon="headphones"
          label={getGuideText(audibility)}
          variant={audibility.isAudible ? 'tinted' : 'surface'}
          disabled={!isIdle && !audibility.isAudible}
          isReadOnly={!isIdle}
          onPress={audibility.toggleAudibility}
        />
      </View>
      {recordButton}
      <View style={styles.transportRight}>
        <IconButton
          icon={isPlayingReference ? 'stop' : 'play'}
          label={isPlayingReference ? 'Stop listening' : 'Listen'}
          variant={isPlayingReference ? 'tinted' : 'surface'}
          disabled={!isIdle || isLoading}
          onPress={audio.toggleReferencePlayback}
        />
        <Caption style={styles.transportCaption}>Listen</Caption>
      </View>
    </View>
  );
}
