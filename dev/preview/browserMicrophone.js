import {getAudioContext} from './browserAudioContext';
import processorUrl from './captureProcessor.js?url&no-inline';

const RAW_AUDIO = {
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
};

/** @returns {Pick<import('../../src/services/serviceTypes').Microphone, 'start' | 'stop'>} */
export function createBrowserMicrophone() {
  let release = null;

  return {
    async start({onSamples}) {
      const stream = await navigator.mediaDevices.getUserMedia({
        audio: RAW_AUDIO,
      });
      const context = await getAudioContext();
      await context.resume();
      await context.audioWorklet.addModule(processorUrl);
      const source = context.createMediaStreamSource(stream);
      const processor = new AudioWorkletNode(context, 'capture', {
        numberOfOutputs: 0,
        channelCount: 1,
        channelCountMode: 'explicit',
      });
      processor.port.onmessage = ({data}) => onSamples(data);
      source.connect(processor);

      release = () => {
        processor.port.onmessage = null;
        processor.port.postMessage('stop');
        source.disconnect();
        stream.getTracks().forEach(track => track.stop());
      };
    },

    async stop() {
      release?.();
      release = null;
    },
  };
}
