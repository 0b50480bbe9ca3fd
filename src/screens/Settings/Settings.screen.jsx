import {useDispatch, useSelector} from 'react-redux';
import ListGroup from '../../components/common/ListGroup';
import ListRow from '../../components/common/ListRow';
import Screen from '../../components/common/Screen';
import SectionLabel from '../../components/common/SectionLabel';
import SegmentedControl from '../../components/common/SegmentedControl';
import StackHeader from '../../components/common/StackHeader';
import Text from '../../components/common/Text';
import {
  METER_OFFSET_RANGE_DB,
  TOLERANCE_RANGE_CENTS,
} from '../../constants/limits';
import {APP_VERSION} from '../../constants/storeListing';
import {formatSigned} from '../../domain/format/formatText';
import ROUTE_NAME from '../../navigator/config/routeName';
import legalDocuments from '../../resource/legal.json';
import {selectSettings, updateSettings} from '../../stores/slices/settings';
import LatencyRow from './LatencyRow';
import MicrophoneCard from './MicrophoneCard';
import RestoreRow from './RestoreRow';
import SliderCard from './SliderCard';

const THEME_OPTIONS = [
  {value: 'system', label: 'System'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
];

export default function SettingsScreen({navigation}) {
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const saveSettings = changes => dispatch(updateSettings(changes));

  return (
    <Screen header={<StackHeader title="Settings" />}>
      <SectionLabel>Theme</SectionLabel>
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={settings.theme}
        onChange={theme => saveSettings({theme})}
      />

      <SectionLabel>Practice</SectionLabel>
      <SliderCard
        label="Pitch tolerance"
        detail="How close counts as in tune"
        value={settings.toleranceCents}
        valueText={`±${settings.toleranceCents} cents`}
        {...TOLERANCE_RANGE_CENTS}
        onChange={toleranceCents => saveSettings({toleranceCents})}
      />
      <ListGroup>
        <LatencyRow />
      </ListGroup>

      <SectionLabel>Sound Meter</SectionLabel>
      <SliderCard
        label="Calibration"
        detail="Match the reading to a meter you trust"
        value={settings.meterOffsetDb}
        valueText={`${formatSigned(settings.meterOffsetDb)} dB`}
        {...METER_OFFSET_RANGE_DB}
        onChange={meterOffsetDb =>
          saveSettings({meterOffsetDb, isMeterCalibrated: true})
        }
      />

      <SectionLabel>Permissions</SectionLabel>
      <MicrophoneCard />

      <SectionLabel>Subscription</SectionLabel>
      <ListGroup>
        <RestoreRow />
      </ListGroup>

      <SectionLabel>About</SectionLabel>
      <ListGroup>
        {Object.entries(legalDocuments).map(([documentId, {icon, title}]) => (
          <ListRow
            key={documentId}
            icon={icon}
            title={title}
            onPress={() => navigation.navigate(ROUTE_NAME.Legal, {documentId})}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="mutedText" isCentered>
        Pitchline {APP_VERSION}
      </Text>
    </Screen>
  );
}
