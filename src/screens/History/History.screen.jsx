import {usePreventRemove} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import ListCell from '../../components/common/ListCell';
import Screen from '../../components/common/Screen';
import SectionLabel from '../../components/common/SectionLabel';
import StackHeader from '../../components/common/StackHeader';
import Text from '../../components/common/Text';
import {useDeleteSessions} from '../../components/feature/sessions/useDeleteSessions';
import {formatDayLabel} from '../../domain/calendar/localDates';
import {
  formatCount,
  formatInteger,
  formatSize,
} from '../../domain/format/formatText';
import {listHistoryItems} from '../../domain/sessions/listHistoryItems';
import {useExclusiveAction} from '../../hooks/useExclusiveAction';
import {useOpenPractice} from '../../hooks/useOpenPractice';
import ROUTE_NAME from '../../navigator/config/routeName';
import {
  selectRecordingsSizeBytes,
  selectSessions,
} from '../../stores/slices/sessions';
import styles from './History.style';
import SessionRow from './SessionRow';

const getItemKey = item => item.key;
const getItemType = item => (item.session ? 'session' : 'day');

function EmptyHistory() {
  const openPractice = useOpenPractice();
  const selectedLayerId = useSelector(state => state.settings.selectedLayerId);
  return (
    <Screen header={<StackHeader title="History" />}>
      <EmptyState
        icon="history"
        title="No takes yet"
        message="Every take you record is kept here with its score, ready to play back.">
        <Button
          icon="microphone"
          label="Start singing"
          onPress={() => openPractice(selectedLayerId)}
        />
      </EmptyState>
    </Screen>
  );
}

export default function HistoryScreen({navigation}) {
  const sessions = useSelector(selectSessions);
  const sizeBytes = useSelector(selectRecordingsSizeBytes);
  const confirmAndDelete = useDeleteSessions();
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState(null);
  const [deleteSelection, isDeleting] = useExclusiveAction(() =>
    confirmAndDelete([...selectedIds], () => setSelectedIds(null)),
  );
  const items = listHistoryItems(sessions);
  const selectedCount = selectedIds?.size ?? 0;
  const isAllSelected = selectedCount === sessions.length;

  // Back leaves selection mode first.
  usePreventRemove(selectedIds !== null, () => setSelectedIds(null));

  if (sessions.length === 0) {
    return <EmptyHistory />;
  }

  function toggleSelection(sessionId) {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(sessionId)) {
      nextIds.add(sessionId);
    }
    setSelectedIds(nextIds);
  }

  const renderItem = ({item: {session, dayStartMs, isFirst, isLast}}) =>
    session ? (
      <ListCell isFirst={isFirst} isLast={isLast}>
        <SessionRow
          session={session}
          isSelected={selectedIds?.has(session.id)}
          onOpen={sessionId =>
            navigation.navigate(ROUTE_NAME.SessionResult, {sessionId})
          }
          onToggle={toggleSelection}
        />
      </ListCell>
    ) : (
      <SectionLabel style={styles.day}>
        {formatDayLabel(dayStartMs, new Date())}
      </SectionLabel>
    );

  const header = (
    <>
      <StackHeader
        title={
          selectedIds ? `${formatInteger(selectedCount)} selected` : 'History'
        }>
        <Button
          variant="plain"
          isCompact
          label={selectedIds ? 'Done' : 'Select'}
          onPress={() => setSelectedIds(selectedIds ? null : new Set())}
        />
      </StackHeader>
      <Text variant="caption" color="mutedText" isCentered style={styles.usage}>
        {formatCount(sessions.length, 'recording uses', 'recordings use')}{' '}
        {formatSize(sizeBytes)} on this phone
      </Text>
    </>
  );

  const footer = selectedIds && (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        label={isAllSelected ? 'Select none' : 'Select all'}
        onPress={() =>
          setSelectedIds(
            new Set(isAllSelected ? [] : sessions.map(({id}) => id)),
          )
        }
        style={styles.action}
      />
      <Button
        variant="destructive"
        icon="trash-can-outline"
        label={`Delete ${formatInteger(selectedCount)}`}
        disabled={selectedCount === 0 || isDeleting}
        onPress={deleteSelection}
        style={styles.action}
      />
    </View>
  );

  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      <FlashList
        data={items}
        extraData={selectedIds}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}
