import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import Button from '../../components/common/Button';
import Sheet from '../../components/common/Sheet';
import {showToast} from '../../components/common/Toast/showToast';
import ReadingDetails from '../../components/feature/meter/ReadingDetails';
import {useConfirm} from '../../context/ConfirmContext';
import {useNow} from '../../hooks/useNow';
import {deleteLevelReading} from '../../stores/slices/levelReadings/thunks';
import {buildHistoryRows} from './buildHistoryRows';
import DayHeader from './DayHeader';
import ReadingRow from './ReadingRow';
import StoredCurve from './StoredCurve';

export default function ReadingList({readings}) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const now = useNow();
  const [collapsedDays, setCollapsedDays] = useState([]);
  // The reading stays set while its sheet closes.
  const [openedReading, setOpenedReading] = useState(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function toggleDay(dayStartMs) {
    setCollapsedDays(days =>
      days.includes(dayStartMs)
        ? days.filter(day => day !== dayStartMs)
        : [...days, dayStartMs],
    );
  }

  function openReading(reading) {
    setOpenedReading(reading);
    setIsSheetVisible(true);
  }

  async function confirmDeletion({id}) {
    const isConfirmed = await confirm({
      title: 'Delete this reading?',
      message: 'Its figures and its curve will be gone for good.',
      confirmLabel: 'Delete reading',
      isDestructive: true,
    });
    if (isConfirmed) {
      setIsSheetVisible(false);
      showToast('Reading deleted');
      dispatch(deleteLevelReading(id));
    }
  }

  const renderRow = ({item}) =>
    item.type === 'day' ? (
      <DayHeader
        dayStartMs={item.dayStartMs}
        readingCount={item.readingCount}
        isExpanded={item.isExpanded}
        now={now}
        onToggle={toggleDay}
      />
    ) : (
      <ReadingRow
        reading={item.reading}
        isLast={item.isLast}
        onOpen={openReading}
        onDelete={confirmDeletion}
      />
    );

  return (
    <>
      <FlashList
        data={buildHistoryRows(readings, collapsedDays)}
        keyExtractor={({key}) => key}
        getItemType={({type}) => type}
        renderItem={renderRow}
        showsVerticalScrollIndicator={false}
      />
      {openedReading && (
        <Sheet
          isVisible={isSheetVisible}
          title="Reading"
          onClose={() => setIsSheetVisible(false)}>
          <ReadingDetails reading={openedReading}>
            <StoredCurve readingId={openedReading.id} />
          </ReadingDetails>
          <Button
            variant="destructive"
            icon="trash-can-outline"
            label="Delete"
            onPress={() => confirmDeletion(openedReading)}
          />
        </Sheet>
      )}
    </>
  );
}
