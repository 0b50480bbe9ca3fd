import {SAMPLE_RATE_HZ} from '../src/domain/audio/audioFormat';

// The phone's audio library drops further events without an error.
const MAX_PARAM_EVENT_COUNT = 64;

function assertTime(timeS) {
  if (!(timeS >= 0)) {
    throw new RangeError(`time is ${timeS}, expected a non-negative number`);
  }
}

function createParam(value) {
  const events = [];
  const createScheduler = type => (target, timeS) => {
    assertTime(timeS);
    if (type === 'exponential' && target === 0) {
      throw new RangeError('An exponential ramp cannot reach 0');
    }
    if (events.push({type, target, timeS}) > MAX_PARAM_EVENT_COUNT) {
      throw new RangeError(
        `More than ${MAX_PARAM_EVENT_COUNT} events on one AudioParam`,
      );
    }
  };
  return {
    value,
    events,
    setValueAtTime: createScheduler('set'),
    linearRampToValueAtTime: createScheduler('linear'),
    exponentialRampToValueAtTime: createScheduler('exponential'),
  };
}

function createNode(fields) {
  const node = {
    ...fields,
    destination: null,
    connect(destination) {
      node.destination = destination;
      return destination;
    },
    disconnect() {
      node.destination = null;
    },
  };
  return node;
}

/**
 * A silent AudioContext whose clock follows `performance.now()`. It throws where the phone's audio
 * library throws or loses data, and lists each started source in `sources` with `startS` and `stopS`.
 */
export function createFakeAudioContext() {
  const originMs = performance.now();
  const sources = [];

  function createSource(fields) {
    const source = createNode({...fields, startS: null, stopS: null});
    source.start = (startS = 0) => {
      assertTime(startS);
      if (source.startS !== null) {
        throw new Error('start() was called twice');
      }
      source.startS = startS;
      sources.push(source);
    };
    source.stop = (stopS = 0) => {
      assertTime(stopS);
      if (source.startS === null) {
        throw new Error('stop() was called before start()');
      }
      source.stopS = stopS;
    };
    return source;
  }

  return {
    sources,
    sampleRate: SAMPLE_RATE_HZ,
    destination: createNode(),
    get currentTime() {
      return (performance.now() - originMs) / 1000;
    },
    createGain: () => createNode({gain: createParam(1)}),
    createOscillator: () =>
      createSource({type: 'sine', frequency: createParam(440)}),
    createBufferSource: () => createSource({buffer: null}),
    createBuffer(channelCount, length, sampleRate) {
      if (sampleRate !== SAMPLE_RATE_HZ || length < 1) {
        throw new RangeError(
          `Invalid buffer: length ${length}, sampleRate ${sampleRate}`,
        );
      }
      const samples = new Float32Array(length);
      return {
        length,
        sampleRate,
        duration: length / sampleRate,
        getChannelData: () => samples,
      };
    },
  };
}
