import {useSelector} from 'react-redux';
import {convertPowerToLevelDb} from '../../domain/meter/soundLevel';
import {useObservable} from '../../hooks/useObservable';
import {selectSettings} from '../../stores/slices/settings';

/**
 * Returns a live level in whole dB, or null while nothing is measured.
 * @param {'power' | 'recentPower' | 'steadyPower'} powerName A field of LiveLevels.
 */
export function useLiveLevel(levels, powerName) {
  const {meterOffsetDb} = useSelector(selectSettings);
  return useObservable(levels, value =>
    value.power === null
      ? null
      : Math.round(convertPowerToLevelDb(value[powerName], meterOffsetDb)),
  );
}
