import {createTimeline} from '../../src/domain/sessions/createTimeline';
import {createSessionTimeline} from '../../src/domain/sessions/sessionSnapshot';
import {createObservable} from '../../src/services/async/createObservable';
import {decodeJson} from '../../src/services/storage/jsonCodec';
import {createFakeMicrophone} from '../fakeMicrophone';
import {
  createLoopSource,
  createToneSource,
  generateSilence,
} from '../signals/signalSources';
import {createSingerSource, SINGER_PROFILES} from '../signals/simulatedSinger';
import {getAudioContext} from './browserAudioContext';
import {createBrowserMicrophone} from './browserMicrophone';

const IDLE_NOTE_DURATION_MS = 900;
const IDLE_MIDI = [60, 62, 64, 67, 65, 64, 62];

/** What the simulated singer sings when no melody is being recorded. */
const IDLE_TIMELINE = createTimeline({
  notes: IDLE_MIDI.map((midi, index) => ({
    startMs: index * IDLE_NOTE_DURATION_MS,
    durationMs: IDLE_NOTE_DURATION_MS,
    midi,
    lyric: null,
  })),
  startMs: 0,
  loop: {startMs: 0, endMs: IDLE_MIDI.length * IDLE_NOTE_DURATION_MS},
  speedPct: 100,
  transposeSemitones: 0,
});

/** The app writes a session's snapshot last before it records, which is the singer's cue. */
function observeSnapshots(files, onSnapshot) {
  const {writeBytes} = files;
  files.writeBytes = async (path, bytes) => {
    await writeBytes(path, bytes);
    if (path.endsWith('snapshot-0.json')) {
      onSnapshot(decodeJson(bytes));
    }
  };
}

/**
 * The preview's microphone: the browser's, or the simulated input that `options` selects.
 * `isFallback` becomes true when the singer replaces a microphone that cannot be opened.
 */
export function createPreviewInput(options, files) {
  const simulatedMicrophone = createFakeMicrophone();
  const browserMicrophone = createBrowserMicrophone();
  const isFallback = createObservable(false);
  let fileSamples = new Float32Array(1);
  let handlers = null;

  function createSource(snapshot) {
    const {input, singer, toneHz, toneDb} = options.get();
    if (input === 'tone') {
      return createToneSource({
        hz: toneHz,
        amplitude: Math.SQRT2 * 10 ** (toneDb / 20),
      });
    }
    if (input === 'file') {
      return createLoopSource(fileSamples);
    }
    if (input === 'silence') {
      return generateSilence;
    }
    return createSingerSource({
      timeline: (snapshot && createSessionTimeline(snapshot)) ?? IDLE_TIMELINE,
      profile: SINGER_PROFILES[singer],
      a4Hz: snapshot?.a4Hz,
      latencyMs: snapshot?.latencyMs,
    });
  }

  async function start(nextHandlers) {
    handlers = nextHandlers;
    const {input} = options.get();
    isFallback.set(false);
    if (input === 'microphone') {
      try {
        return await browserMicrophone.start(handlers);
      } catch {
        isFallback.set(true);
      }
    }
    simulatedMicrophone.mode = input === 'failing' ? 'failToStart' : 'normal';
    simulatedMicrophone.setSource(createSource());
    return simulatedMicrophone.start(handlers);
  }

  async function stop() {
    handlers = null;
    await Promise.all([browserMicrophone.stop(), simulatedMicrophone.stop()]);
  }

  async function restart() {
    const activeHandlers = handlers;
    if (activeHandlers) {
      await stop();
      await start(activeHandlers).catch(activeHandlers.onError);
    }
  }

  let previousOptions = options.get();
  options.subscribe(nextOptions => {
    const hasChanged = name => nextOptions[name] !== previousOptions[name];
    if (hasChanged('input')) {
      restart();
    } else if (['singer', 'toneHz', 'toneDb'].some(hasChanged)) {
      simulatedMicrophone.setSource(createSource());
    }
    previousOptions = nextOptions;
  });
  observeSnapshots(files, snapshot =>
    simulatedMicrophone.setSource(createSource(snapshot)),
  );

  return {
    microphone: {...simulatedMicrophone, start, stop},
    isFallback,
    /** Replaces the simulated signal until the input next changes. */
    setSource: simulatedMicrophone.setSource,
    async loadAudioFile(file) {
      const context = await getAudioContext();
      const buffer = await context.decodeAudioData(await file.arrayBuffer());
      fileSamples = buffer.getChannelData(0);
      simulatedMicrophone.setSource(createSource());
    },
  };
}
