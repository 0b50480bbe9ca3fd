import {View} from 'react-native';
import {useDerivedValue, withTiming} from 'react-native-reanimated';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import {useStyles} from '../../../hooks/useStyles';
import {RowLabels, SharpRows} from './PitchRows';
import {LABEL_COLUMN_WIDTH} from './rollGeometry';
import {CurveLayer, GridLayer, NoteLayer, PitchLayer} from './RollLayers';
import createStyles from './style';

const FOLLOW_DURATION_MS = 280;

/**
 * Reference notes and a pitch curve scrolling past a playhead. The two have separate clocks, so
 * that the curve can move while the melody is at rest.
 *
 * @param {object} props
 * @param {string} props.label A text summary for screen readers.
 * @param {import('../../../domain/pianoRoll/pitchViewport').PitchViewport} props.viewport
 * @param {number} props.playheadRatio The playhead's position as a fraction of the width.
 * @param {{timeline: object, clock: object, time: object} | null} props.reference `clock` is a shared
 *   value and `time` an observable of the same time in milliseconds.
 * @param {{source: object, frameCount: object, clock: object} | null} props.voice
 * @param {(geometry: {rowHeight: number, playheadX: number}) => React.ReactNode} [props.renderMarker]
 *   Draws in pitch coordinates, above the curve.
 */
export default function PianoRoll({
  label,
  viewport,
  playheadRatio,
  reference,
  voice,
  renderMarker,
  style,
}) {
  const styles = useStyles(createStyles);
  const [{width, height}, handleLayout] = useLayoutSize();
  const targetCenterMidi = viewport.centerMidi;
  const centerMidi = useDerivedValue(() =>
    withTiming(targetCenterMidi, {duration: FOLLOW_DURATION_MS}),
  );
  const rowHeight = height / viewport.spanSemitones;
  const plotWidth = width - LABEL_COLUMN_WIDTH;
  const playheadX = Math.round(plotWidth * playheadRatio);
  const pitchAxis = {centerMidi, rowHeight, height};
  const timeAxis = {playheadX, width: plotWidth};

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={handleLayout}
      style={[styles.roll, style]}>
      {height > 0 && (
        <>
          <PitchLayer {...pitchAxis}>
            <SharpRows viewport={viewport} rowHeight={rowHeight} />
            <RowLabels viewport={viewport} rowHeight={rowHeight} />
          </PitchLayer>
          <View style={styles.plot}>
            <GridLayer {...timeAxis} clock={(reference ?? voice).clock} />
            <PitchLayer {...pitchAxis}>
              {reference && (
                <NoteLayer {...timeAxis} {...reference} rowHeight={rowHeight} />
              )}
              {voice && (
                <CurveLayer {...timeAxis} {...voice} rowHeight={rowHeight} />
              )}
            </PitchLayer>
            <View style={[styles.playhead, {left: playheadX}]} />
            {renderMarker && (
              <PitchLayer {...pitchAxis}>
                {renderMarker({rowHeight, playheadX})}
              </PitchLayer>
            )}
          </View>
        </>
      )}
    </View>
  );
}
