import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import StackHeader from '../../components/common/StackHeader';
import MicrophoneGate from '../../components/feature/microphone/MicrophoneGate';
import {useConfirm} from '../../context/ConfirmContext';
import {flushStore} from '../../stores/flushStore';
import {selectSettings, updateSettings} from '../../stores/slices/settings';
import RangeResult from './RangeResult';
import RangeTest from './RangeTest';

export default function VocalRangeScreen({navigation}) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const {vocalRange} = useSelector(selectSettings);
  const [isTesting, setIsTesting] = useState(false);

  function saveRange(range) {
    dispatch(updateSettings({vocalRange: range}));
    dispatch(flushStore());
    setIsTesting(false);
  }

  async function handleClear() {
    const isConfirmed = await confirm({
      title: 'Clear your range?',
      message:
        'Songs will open in their original key, unless you have chosen one.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) {
      saveRange(null);
    }
  }

  return (
    <Screen header={<StackHeader title="Vocal range" />}>
      {isTesting && (
        <MicrophoneGate purpose="find your lowest and highest notes">
          <RangeTest
            onFinish={saveRange}
            onCancel={() => setIsTesting(false)}
          />
        </MicrophoneGate>
      )}
      {!isTesting && vocalRange !== null && (
        <RangeResult
          range={vocalRange}
          onDone={() => navigation.isFocused() && navigation.goBack()}
          onRedo={() => setIsTesting(true)}
          onClear={handleClear}
        />
      )}
      {!isTesting && vocalRange === null && (
        <EmptyState
          icon="arrow-expand-vertical"
          title="Find your range"
          message="Hold your lowest comfortable note, then your highest. It takes under a minute, and songs and warm-ups will open in a key that suits your voice.">
          <Button label="Start the test" onPress={() => setIsTesting(true)} />
        </EmptyState>
      )}
    </Screen>
  );
}
