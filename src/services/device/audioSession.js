import {Platform} from 'react-native';
import {AudioContext, AudioManager} from 'react-native-audio-api';
import {SAMPLE_RATE_HZ} from '../../domain/audio/audioFormat';
import {classifyOutputRoute, subscribeToRouteChanges} from './audioRoute';

const CAPTURE_OPTIONS = ['defaultToSpeaker', 'allowBluetoothA2DP'];

// The 'measurement' mode disables automatic gain, which would put soft singing under the level gate.
const SESSION_OPTIONS = {
  voice: {
    iosCategory: 'playAndRecord',
    iosMode: 'default',
    iosOptions: CAPTURE_OPTIONS,
    // iOS otherwise suppresses haptics during capture, including the tuner's.
    iosAllowHaptics: true,
  },
  measurement: {
    iosCategory: 'playAndRecord',
    iosMode: 'measurement',
    iosOptions: CAPTURE_OPTIONS,
  },
  playback: {iosCategory: 'playback', iosMode: 'default', iosOptions: []},
};

/** @returns {import('../serviceTypes').AudioSession} */
export function createAudioSession() {
  let context = null;

  return {
    async activate(mode) {
      AudioManager.setAudioSessionOptions(SESSION_OPTIONS[mode]);
      await AudioManager.setAudioSessionActivity(true);
      // On Android this call is the audio focus request.
      AudioManager.observeAudioInterruptions(true);
      context ??= new AudioContext({sampleRate: SAMPLE_RATE_HZ});
      await context.resume();
      return context;
    },

    async deactivate() {
      AudioManager.observeAudioInterruptions(false);
      await context?.suspend();
      await AudioManager.setAudioSessionActivity(false);
    },

    async getOutputRoute() {
      const devices = await AudioManager.getDevicesInfo();
      // Android lists no current output, and plays through any attached device.
      return classifyOutputRoute(
        Platform.OS === 'ios'
          ? devices.currentOutputs
          : devices.availableOutputs,
      );
    },

    subscribe(listener) {
      const interruptions = AudioManager.addSystemEventListener(
        'interruption',
        ({type}) => type === 'began' && listener('interruption'),
      );
      const unsubscribeFromRoute = subscribeToRouteChanges(() =>
        listener('routeChange'),
      );
      return () => {
        interruptions.remove();
        unsubscribeFromRoute();
      };
    },
  };
}
