import {useEffect, useRef} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Card from '../../components/common/Card';
import IconButton from '../../components/common/IconButton';
import Text from '../../components/common/Text';
import PianoRoll from '../../components/feature/pianoRoll/PianoRoll';
import Waveform from '../../components/feature/pianoRoll/Waveform';
import {getTimeSliderProps} from '../../components/feature/playback/getTimeSliderProps';
import {useScrubGesture} from '../../components/feature/playback/useScrubGesture';
import {formatDuration} from '../../domain/format/formatText';
import {clamp} from '../../domain/math/clamp';
import {fitSessionViewport} from '../../domain/pianoRoll/pitchViewport';
import {createSessionTimeline} from '../../domain/sessions/sessionSnapshot';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {useObservable} from '../../hooks/useObservable';
import {useStyles} from '../../hooks/useStyles';
import {createObservable} from '../../services/async/createObservable';
import createStyles, {SEEK_BAR_HEIGHT} from './SessionResult.style';

const PLAYHEAD_RATIO = 0.12;
const SEEK_STEP_MS = 5000;
const SILENT_LEVELS_DB = new Array(44).fill(-Infinity);

const selectWholeSecondsMs = timeMs =>
  Math.floor(Math.max(0, timeMs) / 1000) * 1000;

function ResultRoll({analysis: {snapshot, curve, score}, playhead}) {
  const styles = useStyles(createStyles);
  const timeline = createSessionTimeline(snapshot);
  const {clock, time} = playhead;
  const firstNoteMs = score.noteScores[0]?.startMs ?? 0;

  // The lead-in has nothing to show.
  useEffect(() => playhead.seek(firstNoteMs), [playhead, firstNoteMs]);

  return (
    <View style={styles.roll}>
      <PianoRoll
        label={`Your pitch curve. ${score.hitNoteCount} of ${score.noteScores.length} notes were in tune.`}
        viewport={fitSessionViewport(score.noteScores)}
        playheadRatio={PLAYHEAD_RATIO}
        reference={timeline && {timeline, clock, time}}
        voice={{
          source: {curve, timeline, toleranceCents: snapshot.toleranceCents},
          frameCount: createObservable(curve.length),
          clock,
        }}
      />
    </View>
  );
}

function SeekBar({levelsDb, durationMs, player}) {
  const styles = useStyles(createStyles);
  const [{width}, handleLayout] = useLayoutSize();
  const {playhead, isPlaying, play, pause} = player;
  const {clock} = playhead;
  const timeMs = useObservable(playhead.time, selectWholeSecondsMs);
  const wasPlayingRef = useRef(false);
  const moveTo = (targetMs, shouldPlay) =>
    shouldPlay ? play(targetMs) : playhead.seek(targetMs);

  const gesture = useScrubGesture({
    testId: 'seek-bar',
    width,
    onStart: () => {
      wasPlayingRef.current = isPlaying;
      pause();
    },
    onMove: fraction => playhead.seek(fraction * durationMs),
    onEnd: fraction => moveTo(fraction * durationMs, wasPlayingRef.current),
  });
  const sliderProps = getTimeSliderProps({
    label: 'Playback position',
    timeMs,
    durationMs,
    onStep: direction =>
      moveTo(
        clamp(timeMs + direction * SEEK_STEP_MS, 0, durationMs),
        isPlaying,
      ),
  });
  const playedStyle = useAnimatedStyle(() => ({
    width: clamp(clock.get() / durationMs, 0, 1) * width,
  }));
  const waveform = {levelsDb, width, height: SEEK_BAR_HEIGHT};

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View {...sliderProps} onLayout={handleLayout} style={styles.seekBar}>
          <Waveform {...waveform} color="track" />
          <Animated.View style={[styles.played, playedStyle]}>
            <View style={{width}}>
              <Waveform {...waveform} />
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      <Text aria-hidden variant="caption" color="mutedText" isTabular>
        {formatDuration(timeMs)} / {formatDuration(durationMs)}
      </Text>
    </>
  );
}

/** The recorded curve over its melody, with the player. Either part may be missing. */
export default function PlaybackCard({analysis, audio, durationMs, player}) {
  const styles = useStyles(createStyles);
  return (
    <Card isPadded={false}>
      {analysis && (
        <ResultRoll analysis={analysis} playhead={player.playhead} />
      )}
      <View style={styles.player}>
        <IconButton
          variant="gradient"
          icon={player.isPlaying ? 'pause' : 'play'}
          label={player.isPlaying ? 'Pause' : 'Play'}
          disabled={audio === null}
          onPress={player.toggle}
        />
        <SeekBar
          levelsDb={audio?.levelsDb ?? SILENT_LEVELS_DB}
          durationMs={durationMs}
          player={player}
        />
      </View>
    </Card>
  );
}
