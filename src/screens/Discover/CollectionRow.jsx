import {FlatList} from 'react-native';
import Text from '../../components/common/Text';
import Touchable from '../../components/common/Touchable';
import LayerCover from '../../components/feature/layers/LayerCover';
import {formatNoteRange} from '../../domain/pitch/noteNames';
import {useOpenPractice} from '../../hooks/useOpenPractice';
import {useStyles} from '../../hooks/useStyles';
import createStyles, {CARD_WIDTH} from './Discover.style';
import RangeFitBadge, {RANGE_FIT_TEXT} from './RangeFitBadge';

const COVER_HEIGHT = 112;
const VISIBLE_CARD_COUNT = 3;
const DIFFICULTY_TEXT = {easy: 'Easy', medium: 'Medium', hard: 'Hard'};

function formatDetail({goal, difficulty, minMidi, maxMidi}) {
  return (
    goal ??
    `${DIFFICULTY_TEXT[difficulty]} · ${formatNoteRange(minMidi, maxMidi)}`
  );
}

function SongCard({layer, isInRange, onPress}) {
  const styles = useStyles(createStyles);
  const detail = formatDetail(layer);
  return (
    <Touchable
      aria-label={[layer.title, detail, isInRange && RANGE_FIT_TEXT]
        .filter(Boolean)
        .join(', ')}
      accessibilityHint="Opens in Practice"
      onPress={onPress}
      style={styles.card}>
      <LayerCover
        layer={layer}
        width={CARD_WIDTH}
        height={COVER_HEIGHT}
        radius={12}
      />
      <Text variant="strong" numberOfLines={1} style={styles.cardTitle}>
        {layer.title}
      </Text>
      <Text variant="caption" color="mutedText" numberOfLines={1}>
        {detail}
      </Text>
      {isInRange && <RangeFitBadge />}
    </Touchable>
  );
}

/** A horizontal row of songs or warm-ups, each of which opens in Practice. */
export default function CollectionRow({layers, fitsVocalRange}) {
  const styles = useStyles(createStyles);
  const openPractice = useOpenPractice();

  const renderCard = ({item: layer}) => (
    <SongCard
      layer={layer}
      isInRange={fitsVocalRange(layer)}
      onPress={() => openPractice(layer.id)}
    />
  );

  return (
    <FlatList
      horizontal
      data={layers}
      renderItem={renderCard}
      initialNumToRender={VISIBLE_CARD_COUNT}
      showsHorizontalScrollIndicator={false}
      style={styles.cardRow}
      contentContainerStyle={styles.cardRowContent}
    />
  );
}
