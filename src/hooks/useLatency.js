import {useSelector} from 'react-redux';
import {useServices} from '../context/ServicesContext';
import {selectLatency} from '../domain/sessions/selectLatency';
import {selectSettings} from '../stores/slices/settings';
import {useOutputRoute} from './useOutputRoute';

/**
 * Returns the latency of the current output route, and the name of the setting that holds it.
 * @returns {ReturnType<typeof selectLatency> & {isBluetooth: boolean, isDefault: boolean}}
 */
export function useLatency() {
  const {microphone} = useServices();
  const settings = useSelector(selectSettings);
  const outputRoute = useOutputRoute();
  const latency = selectLatency(outputRoute, settings, microphone);
  return {
    ...latency,
    isBluetooth: outputRoute === 'bluetooth',
    isDefault: settings[latency.settingName] === null,
  };
}
