import {createFakeServices} from '../../../dev/createFakeServices';
import {createAudioEngine} from './createAudioEngine';

async function openCapture(services = createFakeServices()) {
  const engine = createAudioEngine(services);
  const handlers = {onSamples: jest.fn(), onStop: jest.fn()};
  const request = engine.open({mode: 'voice', ...handlers});
  await jest.advanceTimersByTimeAsync(50);
  return {services, engine, request, ...handlers};
}

const getHeldResources = ({audioSession, keepAwake, microphone}) => ({
  mode: audioSession.mode,
  isAwake: keepAwake.isEnabled,
  isCapturing: microphone.isRunning(),
});

const NOTHING_HELD = {mode: null, isAwake: false, isCapturing: false};

test('holds the session, the microphone and the screen while capturing', async () => {
  const {services} = await openCapture();

  expect(getHeldResources(services)).toEqual({
    mode: 'voice',
    isAwake: true,
    isCapturing: true,
  });
});

test('releases everything on close', async () => {
  const {services, request} = await openCapture();

  request.close();
  await jest.advanceTimersByTimeAsync(200);

  expect(getHeldResources(services)).toEqual(NOTHING_HELD);
});

test('leaks nothing when requests open and close faster than the microphone starts', async () => {
  const services = createFakeServices();
  const engine = createAudioEngine(services);

  for (const mode of ['voice', 'measurement', 'playback', 'voice']) {
    const request = engine.open({mode, onSamples() {}});
    await Promise.resolve();
    request.close();
  }
  await jest.advanceTimersByTimeAsync(200);

  expect(getHeldResources(services)).toEqual(NOTHING_HELD);
});

test('a new request replaces the current one', async () => {
  const {engine, onStop, services} = await openCapture();

  engine.open({mode: 'playback'});
  await jest.advanceTimersByTimeAsync(200);

  expect(onStop.mock.calls).toEqual([['replaced']]);
  expect(getHeldResources(services)).toEqual({
    mode: 'playback',
    isAwake: true,
    isCapturing: false,
  });
});

test.each([
  ['interruption', ({audioSession}) => audioSession.interrupt()],
  ['routeChange', ({audioSession}) => audioSession.interrupt('routeChange')],
  ['background', ({appLifecycle}) => appLifecycle.setForeground(false)],
  ['failure', ({microphone}) => microphone.emitError()],
  ['failure', ({microphone}) => (microphone.mode = 'stalled')],
])('stops once with the reason %s (case %#)', async (reason, causeStop) => {
  const {services, onStop} = await openCapture();

  causeStop(services);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(onStop.mock.calls).toEqual([[reason]]);
  expect(getHeldResources(services)).toEqual(NOTHING_HELD);
});

test('reports a failed start', async () => {
  const services = createFakeServices();
  services.microphone.mode = 'failToStart';

  const {onStop} = await openCapture(services);

  expect(onStop.mock.calls).toEqual([['failure']]);
});

test('replaces non-finite samples with 0', async () => {
  const services = createFakeServices();
  services.microphone.setSource(sampleCount =>
    new Float32Array(sampleCount).fill(NaN),
  );

  const {onSamples} = await openCapture(services);

  expect(new Set(onSamples.mock.calls[0][0])).toEqual(new Set([0]));
});
