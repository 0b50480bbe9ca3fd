import {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import {useSelector} from 'react-redux';
import Icon from '../../components/common/Icon';
import IconBadge from '../../components/common/IconBadge';
import ListCell from '../../components/common/ListCell';
import ListRow from '../../components/common/ListRow';
import SectionLabel from '../../components/common/SectionLabel';
import Sheet from '../../components/common/Sheet';
import LayerCover from '../../components/feature/layers/LayerCover';
import {formatDuration} from '../../domain/format/formatText';
import {formatNoteRange} from '../../domain/pitch/noteNames';
import {PRESET_SUMMARIES} from '../../domain/presets/presetLayers';
import {useStyles} from '../../hooks/useStyles';
import {
  selectMyLayers,
  selectWarmUpSummaries,
} from '../../stores/slices/layers';
import createStyles from './Practice.style';

const COVER_SIZE = 44;
const FREE_MODE_ITEM = {
  key: 'free',
  summary: null,
  isFirst: true,
  isLast: true,
};

function listSectionItems(label, summaries) {
  const rows = summaries.map((summary, index) => ({
    key: summary.id,
    summary,
    isFirst: index === 0,
    isLast: index === summaries.length - 1,
  }));
  return rows.length === 0 ? [] : [{key: label, label}, ...rows];
}

function LayerChoice({summary, isSelected, onSelect}) {
  return (
    <ListRow
      role="radio"
      aria-label={summary?.title ?? 'Free practice'}
      aria-checked={isSelected}
      title={summary?.title ?? 'Free practice'}
      subtitle={
        summary
          ? `${formatDuration(summary.durationMs)} · ${formatNoteRange(summary.minMidi, summary.maxMidi)}`
          : 'Sing anything and watch your pitch'
      }
      leading={
        summary ? (
          <LayerCover layer={summary} width={COVER_SIZE} />
        ) : (
          <IconBadge icon="sine-wave" size={COVER_SIZE} />
        )
      }
      trailing={isSelected ? <Icon name="check-circle" color="accent" /> : null}
      onPress={() => onSelect(summary?.id ?? null)}
    />
  );
}

export default function LayerPickerSheet({
  isVisible,
  selectedLayerId,
  onSelect,
  onClose,
}) {
  const styles = useStyles(createStyles);
  const myLayers = useSelector(selectMyLayers);
  const warmUps = useSelector(selectWarmUpSummaries);
  const items = [
    FREE_MODE_ITEM,
    ...listSectionItems('My layers', myLayers),
    ...listSectionItems('Presets', PRESET_SUMMARIES),
    ...listSectionItems('Warm-ups', warmUps),
  ];

  const renderItem = ({item}) =>
    item.label ? (
      <SectionLabel style={styles.pickerSection}>{item.label}</SectionLabel>
    ) : (
      <ListCell isFirst={item.isFirst} isLast={item.isLast}>
        <LayerChoice
          summary={item.summary}
          isSelected={(item.summary?.id ?? null) === selectedLayerId}
          onSelect={onSelect}
        />
      </ListCell>
    );

  return (
    <Sheet
      hasOwnList
      isVisible={isVisible}
      title="Pick a song"
      onClose={onClose}>
      <BottomSheetFlatList
        data={items}
        renderItem={renderItem}
        initialNumToRender={14}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.pickerList}
      />
    </Sheet>
  );
}
