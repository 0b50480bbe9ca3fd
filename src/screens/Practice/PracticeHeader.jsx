import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Icon from '../../components/common/Icon';
import IconBadge from '../../components/common/IconBadge';
import IconButton from '../../components/common/IconButton';
import Text from '../../components/common/Text';
import Touchable from '../../components/common/Touchable';
import LayerCover from '../../components/feature/layers/LayerCover';
import {DEFAULT_A4_HZ} from '../../domain/pitch/pitchConversion';
import {useStyles} from '../../hooks/useStyles';
import createStyles from './Practice.style';

const COVER_SIZE = 38;
const ORIGIN_LABELS = {
  preset: 'Preset',
  mine: 'Your layer',
  imported: 'Imported',
};

function describeLayer(summary, a4Hz) {
  const details = summary
    ? [ORIGIN_LABELS[summary.origin], `${Math.round(summary.tempoBpm)} BPM`]
    : ['No melody'];
  return [
    ...details,
    ...(a4Hz === DEFAULT_A4_HZ ? [] : [`A4 ${a4Hz} Hz`]),
  ].join(' · ');
}

export default function PracticeHeader({
  summary,
  isDisabled,
  onPickLayer,
  onOpenHistory,
}) {
  const styles = useStyles(createStyles);
  const a4Hz = useSelector(state => state.settings.a4Hz);
  const title = summary?.title ?? 'Free practice';

  return (
    <View style={styles.header}>
      <Touchable
        aria-label={`Song: ${title}`}
        isReadOnly={isDisabled}
        onPress={onPickLayer}
        style={styles.picker}>
        {summary ? (
          <LayerCover
            layer={summary}
            width={COVER_SIZE}
            radius={COVER_SIZE / 2}
          />
        ) : (
          <IconBadge icon="sine-wave" size={COVER_SIZE} />
        )}
        <View style={styles.pickerText}>
          <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          <Text
            variant="caption"
            color="mutedText"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}>
            {describeLayer(summary, a4Hz)}
          </Text>
        </View>
        {!isDisabled && <Icon name="chevron-down" />}
      </Touchable>
      <IconButton
        icon="history"
        label="History"
        disabled={isDisabled}
        onPress={onOpenHistory}
      />
    </View>
  );
}
