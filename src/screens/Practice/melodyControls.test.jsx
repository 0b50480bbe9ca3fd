import {act, fireEvent, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {createFakeServices} from '../../../dev/createFakeServices';
import {renderPractice} from '../../../dev/testing/practiceDriver';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';

const listPlayedHz = ({audioContext}) =>
  audioContext.sources.map(({frequency}) => Math.round(frequency.value));

function dragPositionBar(fromX, toX) {
  act(() =>
    fireGestureHandler(getByGestureTestId('position-bar'), [
      {state: State.BEGAN, x: fromX, translationX: 0},
      {state: State.ACTIVE, x: fromX, translationX: 0},
      {x: toX, translationX: toX - fromX},
      {state: State.END, x: toX, translationX: toX - fromX},
    ]),
  );
}

describe('the melody controls', () => {
  test('the lyrics join hyphenated syllables', async () => {
    await renderPractice();

    expect(screen.getByText('Hello world')).toBeOnTheScreen();
  });

  test('the lyrics can be hidden', async () => {
    await renderPractice();

    await pressControl('Lyrics', 'switch');

    expect(screen.queryByText('Hello world')).toBeNull();
  });

  test('Listen plays the melody once and then reopens the microphone', async () => {
    const services = await renderPractice();

    await pressControl('Listen');
    await advanceTime(4200);
    await advanceTime(200);

    expect(listPlayedHz(services)).toEqual([440, 494, 523]);
    expect(services.microphone.isRunning()).toBe(true);
  });

  test('dragging the progress indicator moves the start point to a note', async () => {
    const services = await renderPractice();

    dragPositionBar(0, 190);
    await pressControl('Listen');

    expect(listPlayedHz(services)).toEqual([523]);
  });

  test('dragging the end of the loop repeats only the notes inside it', async () => {
    const services = await renderPractice();
    await pressControl('Loop', 'switch');

    dragPositionBar(358, 100);
    await pressControl('Listen');
    await advanceTime(3000);

    expect(listPlayedHz(services)).toEqual([440, 440]);
  });

  test('a screen reader can move the start point by one note', async () => {
    await renderPractice();

    fireEvent(
      screen.getByRole('slider', {name: 'Start point'}),
      'accessibilityAction',
      {
        nativeEvent: {actionName: 'increment'},
      },
    );

    expect(
      screen.getByRole('slider', {name: 'Start point'}),
    ).toHaveAccessibilityValue({text: '0:01'});
  });

  test('half speed doubles the length of a note and keeps its pitch', async () => {
    const {audioContext} = await renderPractice();
    await pressControl('Speed, 100%');
    await pressControl('50%');

    await pressControl('Listen');

    const [{frequency, startS, stopS}] = audioContext.sources;
    expect([frequency.value, Math.round(stopS - startS)]).toEqual([440, 2]);
  });

  test('only the lyrics can be changed while recording', async () => {
    await renderPractice();

    await pressControl('Record');

    expect(screen.getByRole('switch', {name: 'Lyrics'})).toBeEnabled();
    expect(screen.getByRole('switch', {name: 'Loop'})).toBeDisabled();
    expect(screen.getByRole('button', {name: /^Speed/})).toBeDisabled();
    expect(screen.getByRole('button', {name: /^Key/})).toBeDisabled();
    expect(screen.getByRole('button', {name: /^Song/})).toBeDisabled();
  });

  test('the key is remembered after a relaunch', async () => {
    const services = await renderPractice();
    await pressControl('Key 0');
    await pressControl('Down an octave');
    screen.unmount();

    await renderApp({services});

    expect(screen.getByRole('button', {name: 'Key −12'})).toBeOnTheScreen();
  });

  test('a song opens in a key that fits the vocal range', async () => {
    await renderPractice({settings: {vocalRange: {minMidi: 40, maxMidi: 65}}});

    expect(screen.getByRole('button', {name: 'Key −18'})).toBeOnTheScreen();
  });
});

describe('the guide', () => {
  async function renderWithOutput(outputRoute) {
    const services = createFakeServices();
    services.audioSession.outputRoute = outputRoute;
    return renderPractice({services});
  }

  test('stays off on the speaker, where only the lead-in sounds', async () => {
    const services = await renderWithOutput('speaker');

    await pressControl('Guide needs headphones');
    await pressControl('Record');
    await advanceTime(3000);

    expect(listPlayedHz(services)).toEqual([440]);
  });

  test('plays on wired headphones without a question', async () => {
    const services = await renderWithOutput('wired');

    await pressControl('Record');
    await advanceTime(2500);

    expect(listPlayedHz(services)).toEqual([440, 440, 494]);
  });

  test('needs a confirmation on Bluetooth', async () => {
    await renderWithOutput('bluetooth');

    await pressControl('Guide off');
    await pressControl('Yes, headphones');

    expect(screen.getByRole('button', {name: 'Guide on'})).toBeOnTheScreen();
  });
});
