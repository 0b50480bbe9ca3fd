import {Platform} from 'react-native';
import {AudioRecorder} from 'react-native-audio-api';
import {SAMPLE_RATE_HZ} from '../../domain/audio/audioFormat';

const CHUNK_SAMPLE_COUNT = 441;

// The library exposes no latency, so these are estimates until the user calibrates.
const DEVICE_DEFAULTS = Platform.select({
  ios: {
    defaultLatencyMs: 40,
    defaultBluetoothLatencyMs: 200,
    typicalMeterOffsetDb: 30,
  },
  android: {
    defaultLatencyMs: 90,
    defaultBluetoothLatencyMs: 280,
    typicalMeterOffsetDb: 18,
  },
});

function assertSuccess(operation, {status, message}) {
  if (status === 'error') {
    throw new Error(`AudioRecorder.${operation} failed: ${message}`);
  }
}

/** @returns {import('../serviceTypes').Microphone} */
export function createMicrophone() {
  // Garbage collection of the recorder would stop it, so this reference must stay.
  let activeRecorder = null;

  return {
    ...DEVICE_DEFAULTS,

    async start({onSamples, onError}) {
      function handleAudio({buffer}) {
        // The library discards exceptions thrown by its handlers.
        try {
          if (buffer.sampleRate !== SAMPLE_RATE_HZ) {
            throw new Error(
              `sampleRate is ${buffer.sampleRate}, expected ${SAMPLE_RATE_HZ}`,
            );
          }
          onSamples(buffer.getChannelData(0));
        } catch (error) {
          onError(error);
        }
      }

      // stop() unregisters the handlers, so each capture needs a new recorder.
      const recorder = new AudioRecorder();
      recorder.onError(({message}) => onError(new Error(message)));
      const format = {
        sampleRate: SAMPLE_RATE_HZ,
        bufferLength: CHUNK_SAMPLE_COUNT,
        channelCount: 1,
      };
      assertSuccess('onAudioReady', recorder.onAudioReady(format, handleAudio));
      assertSuccess('start', await recorder.start());
      activeRecorder = recorder;
    },

    async stop() {
      // An error status only means that the system already stopped the recorder.
      await activeRecorder?.stop();
      activeRecorder = null;
    },
  };
}
