import {View} from 'react-native';
import {formatDuration} from '../../../../domain/format/formatText';
import {formatNoteRange} from '../../../../domain/pitch/noteNames';
import Icon from '../../../common/Icon';
import Text from '../../../common/Text';
import Touchable from '../../../common/Touchable';
import LayerCover from '../LayerCover';
import styles from './style';

const COVER_SIZE = 52;

/** Returns the author's name, or a substitute if the layer has none. */
function formatAuthor({author, origin}) {
  return author.trim() || (origin === 'mine' ? 'You' : 'Unknown author');
}

/**
 * A layer in a list.
 * @param {object} props
 * @param {import('../../../../domain/layers/summarizeLayer').LayerSummary} props.layer
 * @param {number} [props.bestPct]
 * @param {React.ReactNode} [props.badge] Shown under the author.
 * @param {string} [props.badgeLabel] The badge's part of the accessible name.
 * @param {React.ReactNode} [props.action] A button beside the row.
 * @param {() => void} props.onPress
 */
export default function LayerRow({
  layer,
  bestPct,
  badge,
  badgeLabel,
  action,
  onPress,
}) {
  const author = formatAuthor(layer);
  const bestText = bestPct === undefined ? null : `${Math.round(bestPct)}%`;
  const label = [
    layer.title,
    author,
    layer.locked && 'locked',
    badgeLabel,
    bestText && `best score ${bestText}`,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={label}
        accessibilityHint="Opens in Practice"
        onPress={onPress}
        style={[styles.target, !action && styles.fullWidthTarget]}>
        <LayerCover layer={layer} width={COVER_SIZE} />
        <View style={styles.text}>
          <Text variant="strong" numberOfLines={2} style={styles.title}>
            {layer.title}
          </Text>
          {/* Separate elements, so that a right-to-left name does not reorder the figures. */}
          <View style={styles.details}>
            <View style={styles.authorLine}>
              <Text
                variant="detail"
                color="mutedText"
                numberOfLines={1}
                style={styles.author}>
                {author}
              </Text>
              <Text variant="detail" color="mutedText">
                ·
              </Text>
            </View>
            <Text variant="detail" color="mutedText">
              {formatDuration(layer.durationMs)} ·{' '}
              {formatNoteRange(layer.minMidi, layer.maxMidi)}
            </Text>
          </View>
          {badge}
        </View>
        {layer.locked && <Icon name="lock" size={16} color="mutedText" />}
        {bestText && (
          <Text variant="label" color="inTune" isTabular>
            {bestText}
          </Text>
        )}
      </Touchable>
      {action}
    </View>
  );
}
