import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Card from '../../../components/common/Card';
import {useStyles} from '../../../hooks/useStyles';
import {describeSelection} from '../editorText';
import BlankCanvasHint from './BlankCanvasHint';
import CanvasContent from './CanvasContent';
import OverviewStrip from './OverviewStrip';
import Playhead from './Playhead';
import createStyles from './style';
import {useCanvasGesture} from './useCanvasGesture';
import {useTouchEditing} from './useTouchEditing';

const ACCESSIBILITY_ACTIONS = [
  {name: 'increment', label: 'Next note'},
  {name: 'decrement', label: 'Previous note'},
];

/**
 * The note grid and its overview. A screen reader steps through the notes as through a slider.
 * @param {object} props
 * @param {import('../../../domain/editor/touchEdits').Tool | null} props.tool Null if read-only.
 * @param {boolean} props.isCompact Hides the overview, to leave room above the keyboard.
 */
export default function NoteCanvas({
  melody,
  tool,
  viewport,
  audio,
  commands,
  isCompact,
  onEdit,
}) {
  const styles = useStyles(createStyles);
  const {camera, handleLayout} = viewport;
  const editing = useTouchEditing({melody, tool, audio, onEdit});
  const gesture = useCanvasGesture(camera, editing, {
    canEdit: tool !== null,
    onDragStart: audio.pause,
  });
  const shownMelody = editing.preview ?? melody;
  const isBlank = shownMelody.notes.length === 0;

  function handleAccessibilityAction({nativeEvent: {actionName}}) {
    if (actionName === 'increment') {
      commands.selectNext();
    } else {
      commands.selectPrevious();
    }
  }

  return (
    <Card isPadded={false} style={styles.card}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label="Note grid"
          aria-valuemin={0}
          aria-valuemax={melody.notes.length}
          aria-valuenow={(melody.selectedIndex ?? -1) + 1}
          aria-valuetext={describeSelection(melody)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          collapsable={false}
          onLayout={handleLayout}
          style={styles.canvas}>
          {camera.plotHeight > 0 && (
            <CanvasContent
              melody={shownMelody}
              camera={camera}
              canResize={tool === 'draw' || tool === 'move'}
            />
          )}
          {!isBlank && (
            <Playhead
              camera={camera}
              playheadMs={audio.playheadMs}
              isPlaying={audio.isPlaying}
            />
          )}
        </View>
      </GestureDetector>
      {isBlank && !isCompact && <BlankCanvasHint tool={tool} />}
      {!isCompact && (
        <OverviewStrip
          melody={melody}
          viewport={viewport}
          onScrollStart={audio.pause}
        />
      )}
    </Card>
  );
}
