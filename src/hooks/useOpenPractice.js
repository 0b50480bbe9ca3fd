import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';
import ROUTE_NAME from '../navigator/config/routeName';
import {updateSettings} from '../stores/slices/settings';

/**
 * @returns {(layerId: string | null, setup?: {loop: {startMs: number, endMs: number} | null, speedPct: number, startMs: number}) => void}
 *   Selects a layer, or free mode for null, and shows Practice.
 */
export function useOpenPractice() {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  return function openPractice(layerId, setup) {
    dispatch(updateSettings({selectedLayerId: layerId}));
    navigation.navigate(
      ROUTE_NAME.Tabs,
      {screen: ROUTE_NAME.Practice, params: {setup}},
      {pop: true},
    );
  };
}
