import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import ListRow from '../../components/common/ListRow';
import {useServices} from '../../context/ServicesContext';
import {selectLatency} from '../../domain/sessions/selectLatency';
import {useOutputRoute} from '../../hooks/useOutputRoute';
import ROUTE_NAME from '../../navigator/config/routeName';
import {selectSettings} from '../../stores/slices/settings';

export default function LatencyRow() {
  const navigation = useNavigation();
  const {microphone} = useServices();
  const settings = useSelector(selectSettings);
  const outputRoute = useOutputRoute();
  const {latencyMs} = selectLatency(outputRoute, settings, microphone);
  const delayName =
    outputRoute === 'bluetooth' ? 'Bluetooth delay' : 'Sound delay';

  return (
    <ListRow
      icon="timer-outline"
      title="Timing calibration"
      subtitle={`${delayName}: ${Math.round(latencyMs)} ms`}
      onPress={() => navigation.navigate(ROUTE_NAME.LatencyCalibration)}
    />
  );
}
