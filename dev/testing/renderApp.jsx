import {act, fireEvent, render, screen} from '@testing-library/react-native';
import App from '../../src/App';
import {createFakeServices} from '../createFakeServices';
import {seedStore} from '../seedStore';

const DEFAULT_LAYOUT = {x: 0, y: 0, width: 358, height: 300};

/** Advances the fake timers, running the promises and renders that result. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Gives a size to every view that waits for one, since Jest performs no layout. */
export function layOutViews(layout = DEFAULT_LAYOUT) {
  screen.root
    .findAll(
      node =>
        node.type === 'View' && node.props.onLayout?.name === 'handleLayout',
    )
    .forEach(node => fireEvent(node, 'layout', {nativeEvent: {layout}}));
}

/** Presses the control with an accessible name, and lets the resulting transitions finish. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceTime(0);
  await advanceTime(300);
}

/**
 * Launches the whole app with fake timers. Pass the same `services` again to relaunch it.
 * @param {{services?: object, actions?: object[]}} [options] `actions` are stored before the launch.
 * @returns {Promise<ReturnType<typeof createFakeServices>>}
 */
export async function renderApp({services, actions = []} = {}) {
  const appServices = services ?? createFakeServices();
  if (actions.length > 0) {
    await seedStore(appServices, actions);
  }
  render(<App services={appServices} />);
  await advanceTime(0);
  await advanceTime(100);
  return appServices;
}
