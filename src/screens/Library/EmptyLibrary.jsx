import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import {useTheme} from '../../context/ThemeContext';

const NOTE_SHAPE = {height: 17, rx: 6};

function MelodySketch() {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={210} height={88}>
        <Path d="M0 1h210M0 30h210M0 58h210M0 87h210" stroke={colors.border} />
        <Rect {...NOTE_SHAPE} x={14} y={64} width={46} fill={colors.noteFill} />
        <Rect {...NOTE_SHAPE} x={63} y={35} width={46} fill={colors.noteFill} />
        <Rect
          {...NOTE_SHAPE}
          x={112}
          y={7}
          width={78}
          fill="none"
          stroke={colors.accent}
          strokeWidth={1.5}
          strokeDasharray="5 4"
        />
      </Svg>
    </View>
  );
}

export default function EmptyLibrary({onCreate, onBrowsePresets}) {
  return (
    <EmptyState
      illustration={<MelodySketch />}
      title="Draw your first melody"
      message="Sketch a few notes with your finger, then sing along and see how close you get.">
      <Button label="New" icon="plus" onPress={onCreate} />
      <Button
        label="Browse presets"
        variant="plain"
        isCompact
        onPress={onBrowsePresets}
      />
    </EmptyState>
  );
}
