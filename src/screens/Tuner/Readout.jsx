import {View} from 'react-native';
import Icon from '../../components/common/Icon';
import Text from '../../components/common/Text';
import {getOctave} from '../../domain/pitch/noteNames';
import {
  formatAnnouncement,
  formatDeviation,
  formatFrequencies,
  formatHz,
  spellNote,
  spellPitchClass,
} from '../../domain/tuner/tunerText';
import {useObservable} from '../../hooks/useObservable';
import {useStyles} from '../../hooks/useStyles';
import {STATUS_COLORS} from './statusColors';
import createStyles from './Tuner.style';

const NOTE_FONT_SIZES = {regular: 88, compact: 58};
const MIN_SPEAKER_HZ = 150;

function getReadingContent(reading, tuning) {
  return {
    headline: formatDeviation(reading),
    color: STATUS_COLORS[reading.status],
    detail: formatFrequencies(reading, tuning),
  };
}

function getToneContent({midi, hz}, tuning) {
  const advice =
    hz < MIN_SPEAKER_HZ ? 'clearest on headphones' : 'reference tone';
  return {
    icon: 'volume-high',
    headline: `Playing ${spellNote(midi, tuning)}`,
    color: 'accent',
    detail: `${formatHz(hz)} · ${advice}`,
  };
}

function getIdleContent(tuning, isStopped) {
  if (isStopped) {
    return {
      icon: 'microphone-off',
      headline: 'Paused',
      color: 'mutedText',
      detail: 'The tuner is not listening',
    };
  }
  return {
    icon: 'microphone',
    headline: tuning.stringMidis.length > 0 ? 'Play a string' : 'Play a note',
    color: 'mutedText',
    detail: 'Keep the phone close to the sound',
  };
}

function getContent({reading, tuning, tone, isStopped}) {
  if (tone) {
    return getToneContent(tone, tuning);
  }
  return reading
    ? getReadingContent(reading, tuning)
    : getIdleContent(tuning, isStopped);
}

function NoteName({reading, tuning, fontSize}) {
  const styles = useStyles(createStyles);
  const [letter, accidental = '\u00A0'] = spellPitchClass(
    reading.targetMidi,
    tuning,
  );
  const color = reading.status === 'stale' ? 'mutedText' : 'text';
  const getTextProps = scale => ({
    variant: 'title',
    allowFontScaling: false,
    style: {fontSize: scale * fontSize, lineHeight: 1.12 * scale * fontSize},
  });

  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      aria-label={formatAnnouncement(reading, tuning)}
      style={styles.noteName}>
      <Text color={color} {...getTextProps(1)}>
        {letter}
      </Text>
      <View>
        <Text color={color} {...getTextProps(0.42)}>
          {accidental}
        </Text>
        <Text color="mutedText" {...getTextProps(0.42)}>
          {getOctave(reading.targetMidi)}
        </Text>
      </View>
    </View>
  );
}

/** The note, its deviation and its frequency, or what the tuner is doing in their place. */
export default function Readout({
  tunerState,
  tuning,
  tone,
  isStopped,
  isCompact,
}) {
  const styles = useStyles(createStyles);
  const reading = useObservable(tunerState, state => state.reading);
  const {icon, headline, color, detail} = getContent({
    reading,
    tuning,
    tone,
    isStopped,
  });
  const fontSize = isCompact
    ? NOTE_FONT_SIZES.compact
    : NOTE_FONT_SIZES.regular;

  return (
    <View style={styles.readout}>
      <View style={[styles.note, {height: 1.15 * fontSize}]}>
        {icon ? (
          <Icon name={icon} size={0.6 * fontSize} color={color} />
        ) : (
          <NoteName reading={reading} tuning={tuning} fontSize={fontSize} />
        )}
      </View>
      <Text
        variant={isCompact ? 'heading' : 'figure'}
        color={color}
        isTabular
        isCentered>
        {headline}
      </Text>
      <Text
        variant="detail"
        color="mutedText"
        isTabular
        isCentered
        numberOfLines={1}
        adjustsFontSizeToFit>
        {detail}
      </Text>
    </View>
  );
}
