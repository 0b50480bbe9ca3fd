import {useState} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import SegmentedControl from '../../components/common/SegmentedControl';
import {showToast} from '../../components/common/Toast/showToast';
import StackHeader from '../../components/common/StackHeader';
import {getStartBpm, SUBDIVISIONS} from '../../domain/metronome/metronomeSetup';
import {getSubdivisionLabel} from '../../domain/metronome/metronomeText';
import {useObservable} from '../../hooks/useObservable';
import {
  selectMetronomeSetup,
  setBpm,
  setSubdivision,
} from '../../stores/slices/metronome';
import BeatDots from './BeatDots';
import styles from './Metronome.style';
import SavedSetupsSheet from './SavedSetupsSheet';
import TempoControl from './TempoControl';
import TimeSignatureSheet from './TimeSignatureSheet';
import TrainerCard from './TrainerCard';
import TrainerSheet from './TrainerSheet';
import TransportBar from './TransportBar';
import {useMetronome} from './useMetronome';

const selectTrainerBpm = click =>
  click === null || click.stepIndex === null ? null : click.bpm;

export default function MetronomeScreen() {
  const dispatch = useDispatch();
  const setup = useSelector(selectMetronomeSetup);
  const metronome = useMetronome();
  const {heardClick} = metronome;
  const trainerBpm = useObservable(heardClick, selectTrainerBpm);
  const [sheetName, setSheetName] = useState(null);
  const {num, den, subdivision, accents, trainer} = setup;
  const bpm = (trainer && trainerBpm) ?? getStartBpm(setup);
  const closeSheet = () => setSheetName(null);

  function handleTempoChange(nextBpm) {
    if (trainer) {
      showToast('Tempo trainer turned off');
    }
    dispatch(setBpm(nextBpm));
  }

  return (
    <Screen
      header={
        <StackHeader title="Metronome">
          <IconButton
            icon="bookmark-outline"
            label="Saved setups"
            onPress={() => setSheetName('savedSetups')}
          />
        </StackHeader>
      }
      footer={
        <TransportBar
          metronome={metronome}
          num={num}
          den={den}
          onEditTimeSignature={() => setSheetName('timeSignature')}
          onTempoChange={handleTempoChange}
        />
      }
      contentStyle={styles.content}>
      <BeatDots
        accents={accents}
        subdivision={subdivision}
        heardClick={heardClick}
      />
      <TempoControl bpm={bpm} den={den} onChange={handleTempoChange} />
      <View style={styles.options}>
        <SegmentedControl
          label="Subdivision"
          options={SUBDIVISIONS.map(value => ({
            value,
            label: getSubdivisionLabel(value, den),
          }))}
          value={subdivision}
          onChange={value => dispatch(setSubdivision(value))}
        />
        <TrainerCard
          isEnabled={trainer !== null}
          heardClick={heardClick}
          onDisable={() => dispatch(setBpm(trainerBpm ?? setup.bpm))}
          onEdit={() => setSheetName('trainer')}
        />
      </View>
      <TimeSignatureSheet
        isVisible={sheetName === 'timeSignature'}
        num={num}
        den={den}
        onClose={closeSheet}
      />
      <TrainerSheet isVisible={sheetName === 'trainer'} onClose={closeSheet} />
      <SavedSetupsSheet
        isVisible={sheetName === 'savedSetups'}
        onClose={closeSheet}
      />
    </Screen>
  );
}
