import {createBlockBuffer} from '../../src/domain/audio/createBlockBuffer';
import {convertMidiToHz} from '../../src/domain/pitch/pitchConversion';
import {HOP_SAMPLE_COUNT} from '../../src/domain/pitch/pitchFrame';
import {createTuner} from '../../src/domain/tuner/createTuner';
import {getTuning} from '../../src/domain/tuner/tunings';
import {synthesizeTone} from '../signals/signalSources';

export const convertToHz = midi => convertMidiToHz(midi, 440);
export const createTone = (midi, durationMs) =>
  synthesizeTone({hz: convertToHz(midi), durationMs});
export const createSilence = durationMs => synthesizeTone({hz: 0, durationMs});

/** Returns the tuner's state after each 10 ms of `signals`. */
export function recordStates(
  signals,
  {tuningId = 'chromatic', a4Hz = 440, lockedMidi} = {},
) {
  const tuner = createTuner({
    stringMidis: getTuning(tuningId).stringMidis,
    a4Hz,
  });
  const states = [];
  const appendSamples = createBlockBuffer(HOP_SAMPLE_COUNT, hop => {
    tuner.processSamples(hop, lockedMidi);
    states.push(tuner.getState());
  });
  signals.forEach(samples => appendSamples(samples));
  return states;
}

export const getFinalState = (signals, options) =>
  recordStates(signals, options).at(-1);
export const getStatuses = states => states.map(({reading}) => reading?.status);
