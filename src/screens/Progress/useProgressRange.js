import {useState} from 'react';
import {usePremiumGate} from '../../hooks/usePremiumGate';

const FREE_DAY_COUNT = 7;
const RANGES = [
  {value: FREE_DAY_COUNT, label: '7 days'},
  {value: 30, label: '30 days'},
  {value: null, label: 'All time'},
];

/** The selected range as a number of days, or null for all time. Without Premium it is 7 days. */
export function useProgressRange() {
  const {isPremium, runPremiumAction} = usePremiumGate();
  const [selectedDayCount, setSelectedDayCount] = useState(FREE_DAY_COUNT);

  function selectRange(dayCount) {
    if (dayCount === FREE_DAY_COUNT) {
      setSelectedDayCount(dayCount);
    } else {
      runPremiumAction('progress', () => setSelectedDayCount(dayCount));
    }
  }

  return {
    dayCount: isPremium ? selectedDayCount : FREE_DAY_COUNT,
    options: RANGES.map(range =>
      isPremium || range.value === FREE_DAY_COUNT
        ? range
        : {...range, icon: 'lock-outline'},
    ),
    selectRange,
  };
}
