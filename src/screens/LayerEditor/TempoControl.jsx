import {View} from 'react-native';
import ListRow from '../../components/common/ListRow';
import Slider from '../../components/common/Slider';
import Stepper from '../../components/common/Stepper';
import {LAYER_LIMITS} from '../../domain/layers/layerRules';
import {VIOLATION_MESSAGES} from './editorText';
import styles from './LayerEditor.style';

function getTempoHint(bpm, {min, max}) {
  if (bpm >= max && max < LAYER_LIMITS.maxTempoBpm) {
    return 'Any faster and a note would be too short.';
  }
  if (bpm <= min && min > LAYER_LIMITS.minTempoBpm) {
    return VIOLATION_MESSAGES.layerTooLong;
  }
  return 'Notes stretch to fit';
}

export default function TempoControl({editor}) {
  const bpm = Math.round(editor.melody.tempoBpm);
  const range = editor.getTempoRange();
  const control = {
    ...range,
    value: bpm,
    valueText: `${bpm} BPM`,
    onChange: editor.setTempo,
  };
  return (
    <View>
      <ListRow
        title="Tempo (BPM)"
        subtitle={getTempoHint(bpm, range)}
        trailing={
          <Stepper label="tempo" {...control} valueText={String(bpm)} />
        }
        style={styles.tempoRow}
      />
      <View style={styles.tempoSlider}>
        <Slider label="Tempo" {...control} />
      </View>
    </View>
  );
}
