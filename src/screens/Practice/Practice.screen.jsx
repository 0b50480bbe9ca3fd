import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import MicrophoneGate from '../../components/feature/microphone/MicrophoneGate';
import {useLayer} from '../../hooks/useLayer';
import {useMicrophonePermission} from '../../hooks/useMicrophonePermission';
import {useStyles} from '../../hooks/useStyles';
import ROUTE_NAME from '../../navigator/config/routeName';
import {updateSettings} from '../../stores/slices/settings';
import LayerPickerSheet from './LayerPickerSheet';
import LiveRoll from './LiveRoll';
import MelodyControls from './MelodyControls';
import PitchReadout from './PitchReadout';
import createStyles from './Practice.style';
import PracticeHeader from './PracticeHeader';
import Transport from './Transport';
import {usePracticeAudio} from './usePracticeAudio';
import {usePracticeSetup} from './usePracticeSetup';

function getMutedText({isPlayingReference, capture}) {
  if (isPlayingReference) {
    return 'Playing';
  }
  return capture.stopReason === null ? null : 'Paused';
}

export default function PracticeScreen({navigation, route}) {
  const styles = useStyles(createStyles);
  const dispatch = useDispatch();
  const layerId = useSelector(state => state.settings.selectedLayerId);
  const {summary, layer, error, isLoading, reload} = useLayer(layerId);
  const options = usePracticeSetup(layerId, layer, route.params?.setup);
  const audio = usePracticeAudio(layer, options.setup);
  const isGranted = useMicrophonePermission().status === 'granted';
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const openPicker = () => setIsPickerVisible(true);

  function selectLayer(selectedLayerId) {
    setIsPickerVisible(false);
    dispatch(updateSettings({selectedLayerId}));
  }

  const header = (
    <PracticeHeader
      summary={summary}
      isDisabled={audio.status !== 'idle'}
      onPickLayer={openPicker}
      onOpenHistory={() => navigation.navigate(ROUTE_NAME.History)}
    />
  );

  return (
    <Screen
      isTab
      isScrollable={!isGranted}
      header={header}
      contentStyle={styles.content}>
      <MicrophoneGate purpose="show your pitch as you sing">
        {error ? (
          <EmptyState
            icon="music-note-off-outline"
            title="This song did not open"
            message="Its notes could not be read. Try again, or pick another song.">
            <Button label="Try again" onPress={reload} />
            <Button
              variant="plain"
              isCompact
              label="Pick another song"
              onPress={openPicker}
            />
          </EmptyState>
        ) : (
          <>
            <PitchReadout
              monitor={audio.monitor}
              mutedText={getMutedText(audio)}
            />
            <LiveRoll layer={layer} options={options} audio={audio} />
            {layer && (
              <MelodyControls layer={layer} options={options} audio={audio} />
            )}
            <Transport
              hasLayer={Boolean(summary)}
              isLoading={isLoading}
              audio={audio}
              onPickLayer={openPicker}
            />
          </>
        )}
      </MicrophoneGate>
      <LayerPickerSheet
        isVisible={isPickerVisible}
        selectedLayerId={summary?.id ?? null}
        onSelect={selectLayer}
        onClose={() => setIsPickerVisible(false)}
      />
    </Screen>
  );
}
