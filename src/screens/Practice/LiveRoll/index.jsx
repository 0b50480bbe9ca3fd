import {useEffect, useState} from 'react';
import {View} from 'react-native';
import Card from '../../../components/common/Card';
import CaptureStoppedNotice from '../../../components/feature/microphone/CaptureStoppedNotice';
import PianoRoll from '../../../components/feature/pianoRoll/PianoRoll';
import Waveform from '../../../components/feature/pianoRoll/Waveform';
import {
  fitViewport,
  followPitch,
  FREE_MODE_VIEWPORT,
} from '../../../domain/pianoRoll/pitchViewport';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import {useObservable} from '../../../hooks/useObservable';
import {useStyles} from '../../../hooks/useStyles';
import OctaveOffer from './OctaveOffer';
import {
  LeadInCountdown,
  MelodyEndNotice,
  OffScreenPointer,
  VoiceMarker,
} from './RollMarkers';
import createStyles, {WAVEFORM_HEIGHT} from './style';

// A melody needs room ahead of the playhead; a free curve has only a past.
const MELODY_PLAYHEAD_RATIO = 0.36;
const FREE_PLAYHEAD_RATIO = 0.82;

const selectLevels = ({levelsDb}) => levelsDb;

function useFollowingViewport(monitor, isEnabled) {
  const [viewport, setViewport] = useState(FREE_MODE_VIEWPORT);
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    return monitor.readout.subscribe(({reading}) => {
      const nextViewport = reading
        ? followPitch(viewport, reading.midi)
        : viewport;
      if (nextViewport !== viewport) {
        setViewport(nextViewport);
      }
    });
  }, [monitor, isEnabled, viewport]);
  return viewport;
}

function LiveWaveform({monitor}) {
  const styles = useStyles(createStyles);
  const [{width}, handleLayout] = useLayoutSize();
  const levelsDb = useObservable(monitor.readout, selectLevels);
  return (
    <View
      accessible
      role="img"
      aria-label="Waveform of the last 4 seconds"
      style={styles.waveformStrip}>
      <View onLayout={handleLayout} style={styles.waveform}>
        {width > 0 && (
          <Waveform
            levelsDb={levelsDb}
            width={width}
            height={WAVEFORM_HEIGHT}
          />
        )}
      </View>
    </View>
  );
}

/** The piano roll with the live curve, the waveform strip, and the messages that float over them. */
export default function LiveRoll({layer, options, audio}) {
  const styles = useStyles(createStyles);
  const {monitor, timeline, referencePlayhead, voicePlayhead} = audio;
  const {transposeSemitones} = options.setup;
  const followingViewport = useFollowingViewport(monitor, layer === null);
  const viewport = layer
    ? fitViewport({
        minMidi: layer.minMidi + transposeSemitones,
        maxMidi: layer.maxMidi + transposeSemitones,
      })
    : followingViewport;

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.roll}>
        <PianoRoll
          label={
            layer
              ? `Your pitch over the melody of ${layer.title}`
              : 'Your pitch over the last few seconds'
          }
          viewport={viewport}
          playheadRatio={layer ? MELODY_PLAYHEAD_RATIO : FREE_PLAYHEAD_RATIO}
          reference={
            timeline && {
              timeline,
              clock: referencePlayhead.clock,
              time: referencePlayhead.time,
            }
          }
          voice={{
            source: monitor.source,
            frameCount: monitor.frameCount,
            clock: voicePlayhead.clock,
          }}
          renderMarker={geometry => (
            <VoiceMarker monitor={monitor} {...geometry} />
          )}
        />
        {layer && <OffScreenPointer monitor={monitor} viewport={viewport} />}
        {layer && audio.status === 'recording' && (
          <LeadInCountdown monitor={monitor} />
        )}
        <View style={styles.notices}>
          <CaptureStoppedNotice audio={audio.capture} />
          {audio.status === 'recording' && (
            <MelodyEndNotice monitor={monitor} />
          )}
          {layer && audio.status === 'idle' && (
            <OctaveOffer layerId={layer.id} options={options} />
          )}
        </View>
      </View>
      <LiveWaveform monitor={monitor} />
    </Card>
  );
}
