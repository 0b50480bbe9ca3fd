import {createFakeAudioContext} from '../../../dev/fakeAudioContext';
import {createRandom} from '../../../dev/signals/createRandom';
import {computeEnergy} from '../../domain/audio/level';
import {DEFAULT_SETUP} from '../../domain/metronome/metronomeSetup';
import {startMetronome} from './startMetronome';

const HOUR_S = 3600;
const MAX_ERROR_S = 0.0001;

/** Starts the metronome on an audio clock that moves only when its timer is fired. */
function startSimulation(setupChanges, options) {
  const setup = {...DEFAULT_SETUP, ...setupChanges};
  const context = {...createFakeAudioContext(), currentTime: 12.345};
  const heardClicks = [];
  const setIntervalSpy = jest.spyOn(global, 'setInterval');
  const stop = startMetronome(context, {
    ...options,
    getSetup: () => setup,
    onClick: click => heardClicks.push(click),
  });
  const [runTimer] = setIntervalSpy.mock.lastCall;
  setIntervalSpy.mockRestore();

  function advanceClock(durationS, getTimerDelayS = () => 0.02) {
    const endS = context.currentTime + durationS;
    while (context.currentTime < endS - 1e-9) {
      context.currentTime += getTimerDelayS();
      runTimer();
    }
  }

  const getClickTimesS = () =>
    context.sources.map(({startS}) => startS - context.sources[0].startS);
  return {context, heardClicks, stop, advanceClock, getClickTimesS};
}

afterEach(() => jest.clearAllTimers());

test.each([20, 137, 300])(
  'an hour at %i BPM with jittered timers has every click within 0.1 ms',
  bpm => {
    const getRandom = createRandom(bpm);
    const {advanceClock, getClickTimesS} = startSimulation({
      bpm,
      subdivision: 3,
    });

    advanceClock(HOUR_S, () => 0.005 + 0.085 * getRandom());

    const timesS = getClickTimesS();
    const maxErrorS = timesS.reduce(
      (max, timeS, index) =>
        Math.max(max, Math.abs(timeS - (index * 60) / (3 * bpm))),
      0,
    );
    expect(timesS.length).toBeGreaterThanOrEqual(3 * bpm * 60);
    expect(maxErrorS).toBeLessThan(MAX_ERROR_S);
  },
);

test('a 500 ms stall drops clicks without bunching or shifting the others', () => {
  const {advanceClock, getClickTimesS} = startSimulation({bpm: 300});

  advanceClock(0.5);
  advanceClock(0.5, () => 0.5);
  advanceClock(0.5);

  expect(getClickTimesS()).toEqual(
    [0, 0.2, 0.4, 1, 1.2, 1.4].map(timeS => expect.closeTo(timeS, 5)),
  );
});

test('after a stall only the latest beat is reported', () => {
  const {advanceClock, heardClicks} = startSimulation({bpm: 300});

  advanceClock(0.5, () => 0.5);

  expect(heardClicks.map(({beatIndex}) => beatIndex)).toEqual([2]);
});

test.each([0, 200])(
  'a click is reported %i ms of output latency after its time',
  outputLatencyMs => {
    const {context, advanceClock, heardClicks} = startSimulation(
      {},
      {outputLatencyMs},
    );
    const delayS = context.sources[0].startS - context.currentTime;

    advanceClock(delayS + outputLatencyMs / 1000 - 0.02);
    expect(heardClicks).toHaveLength(0);
    advanceClock(0.04);
    expect(heardClicks).toHaveLength(1);
  },
);

test('an accent is louder than a beat, and a beat than a subdivision', () => {
  const {context, advanceClock} = startSimulation({bpm: 60, subdivision: 2});

  advanceClock(1.2);

  const [accent, subdivision, beat] = context.sources.map(({buffer}) =>
    computeEnergy(buffer.getChannelData(0)),
  );
  expect(accent).toBeGreaterThan(1.4 * beat);
  expect(beat).toBeGreaterThan(1.4 * subdivision);
});

test('stopping cancels a click that is already scheduled', () => {
  const {context, stop} = startSimulation({});

  stop();

  expect(context.sources[0].stopS).toBeLessThan(context.sources[0].startS);
});
