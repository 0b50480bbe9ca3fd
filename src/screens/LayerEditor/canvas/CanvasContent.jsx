import {useState} from 'react';
import {View} from 'react-native';
import {useAnimatedReaction} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  RowLabels,
  SharpRows,
} from '../../../components/feature/pianoRoll/PitchRows';
import {PitchLayer} from '../../../components/feature/pianoRoll/RollLayers';
import {
  getMountedRange,
  ROW_HEIGHT,
} from '../../../domain/editor/editorViewport';
import {LAYER_LIMITS} from '../../../domain/layers/layerRules';
import {fitViewport} from '../../../domain/pianoRoll/pitchViewport';
import {useStyles} from '../../../hooks/useStyles';
import NoteBlocks from './NoteBlocks';
import createStyles from './style';
import {GridLines, RulerLabels} from './TimeGrid';
import TimeLayer from './TimeLayer';

const ALL_ROWS = fitViewport(LAYER_LIMITS);

function useMountedRange({scrollBeat, beatWidth, plotWidth}) {
  const [range, setRange] = useState(() =>
    getMountedRange(scrollBeat.get(), beatWidth.get(), plotWidth),
  );
  useAnimatedReaction(
    () => getMountedRange(scrollBeat.get(), beatWidth.get(), plotWidth),
    (current, previous) => {
      if (
        current.firstBeat !== previous?.firstBeat ||
        current.endBeat !== previous?.endBeat ||
        current.linesPerBeat !== previous?.linesPerBeat
      ) {
        scheduleOnRN(setRange, current);
      }
    },
  );
  return range;
}

/** The ruler, rows, grid and notes. Only the beats around the visible ones are mounted. */
export default function CanvasContent({melody, camera, canResize}) {
  const styles = useStyles(createStyles);
  const range = useMountedRange(camera);
  const pitchAxis = {
    centerMidi: camera.centerMidi,
    rowHeight: ROW_HEIGHT,
    height: camera.plotHeight,
  };

  return (
    <View aria-hidden style={styles.content}>
      <View style={styles.ruler}>
        <View style={styles.plot}>
          <TimeLayer camera={camera}>
            <RulerLabels range={range} />
          </TimeLayer>
        </View>
      </View>
      <View style={styles.rows}>
        <PitchLayer {...pitchAxis}>
          <SharpRows viewport={ALL_ROWS} rowHeight={ROW_HEIGHT} />
          <RowLabels viewport={ALL_ROWS} rowHeight={ROW_HEIGHT} />
        </PitchLayer>
        <View style={styles.plot}>
          <TimeLayer camera={camera}>
            <GridLines range={range} />
          </TimeLayer>
          <PitchLayer {...pitchAxis}>
            <TimeLayer camera={camera}>
              <NoteBlocks
                melody={melody}
                range={range}
                beatMs={camera.beatMs}
                canResize={canResize}
              />
            </TimeLayer>
          </PitchLayer>
        </View>
      </View>
    </View>
  );
}
