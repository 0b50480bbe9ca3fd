import {AppState} from 'react-native';
import {appLifecycle} from './appLifecycle';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('in the state %s, isForeground is %p', (state, isForeground) => {
  AppState.currentState = state;
  expect(appLifecycle.isForeground()).toBe(isForeground);
});

test('reports the background and the foreground, and not the inactive state', () => {
  const listener = jest.fn();
  appLifecycle.subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  ['inactive', 'background', 'inactive', 'active'].forEach(emitState);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('unsubscribing removes the listener', () => {
  appLifecycle.subscribe(jest.fn())();
  const subscription = AppState.addEventListener.mock.results.at(-1).value;
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
