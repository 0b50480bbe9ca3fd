import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../context/ServicesContext';
import {
  requestMicrophonePermission,
  selectCanRequestMicrophone,
  selectMicrophoneStatus,
} from '../stores/slices/permissions';

/**
 * @returns {{
 *   status: 'granted' | 'undetermined' | 'denied',
 *   canRequest: boolean,
 *   requestPermission: () => Promise<boolean>,
 *   openSettings: () => Promise<void>,
 * }}
 */
export function useMicrophonePermission() {
  const dispatch = useDispatch();
  const {permissions} = useServices();
  return {
    status: useSelector(selectMicrophoneStatus),
    canRequest: useSelector(selectCanRequestMicrophone),
    requestPermission: () => dispatch(requestMicrophonePermission()),
    openSettings: () => permissions.openSettings(),
  };
}
