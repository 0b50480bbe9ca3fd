import {act, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../dev/createFakeServices';
import {createFakeBilling} from '../../../dev/fakeBilling';
import {createSampleLayer} from '../../../dev/sampleData/sampleLayers';
import {
  openBlankEditor,
  queryNoteGrid,
} from '../../../dev/testing/editorDriver';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import {crypto as deviceCrypto} from '../../services/device/crypto';
import {encodeLayerFile} from '../../services/layerFiles/layerFileCodec';

// Web Crypto resolves on another thread, which fake timers cannot advance. Node's cipher is synchronous.
jest.mock('react-native-quick-crypto', () =>
  require('../../../dev/libraryFakes/quickCrypto'),
);

const DAMAGED_TEXT = 'This file is damaged or from a newer version';
const EMPTY_TEXT = 'Draw your first melody';
const ROW_NAME = 'Alto line, Ana, locked';
const ULTRASTAR_TEXT =
  '#TITLE:Round\n#ARTIST:Ana\n#BPM:120\n: 0 4 0 la\n: 4 4 2 lo\nE\n';

let layerFile;
beforeAll(async () => {
  const layer = createSampleLayer({
    title: 'Alto line',
    author: 'Ana',
    locked: true,
  });
  layerFile = {
    name: 'Alto line.pitchline',
    bytes: await encodeLayerFile(deviceCrypto, layer),
  };
});

const createServices = (isSubscribed = true) =>
  createFakeServices({
    crypto: deviceCrypto,
    billing: createFakeBilling({isSubscribed}),
  });

async function openLibrary(isSubscribed) {
  const services = await renderApp({services: createServices(isSubscribed)});
  await pressControl('Library', 'tab');
  return services;
}

async function pickFile({picker}, file) {
  picker.nextFile = file;
  await pressControl('Import file');
}

async function openWithApp({picker}, file) {
  act(() => picker.openFile(file));
  await advanceTime(0);
  await advanceTime(300);
}

test('a picked layer file appears in My', async () => {
  await pickFile(await openLibrary(), layerFile);

  expect(screen.getByRole('button', {name: ROW_NAME})).toBeVisible();
});

test('a repeated import offers the existing layer in Practice', async () => {
  const services = await openLibrary();
  await pickFile(services, layerFile);

  await pickFile(services, layerFile);
  await pressControl('Practise it');
  await advanceTime(500);

  expect(screen.getByRole('button', {name: 'Song: Alto line'})).toBeVisible();
});

test('cancelling the picker shows no message', async () => {
  await pickFile(await openLibrary(), null);

  expect(screen.queryByRole('button', {name: 'OK'})).toBeNull();
});

test('an unknown file gets the damaged-file message and the supported formats', async () => {
  await pickFile(await openLibrary(), {
    name: 'a.pdf',
    bytes: new TextEncoder().encode('%PDF-1.7'),
  });

  expect(screen.getByText(DAMAGED_TEXT)).toBeOnTheScreen();
  expect(screen.getByText(/MIDI.*MusicXML.*UltraStar/)).toBeOnTheScreen();
});

test('a file over the size limit gets a message that names the limit', async () => {
  await pickFile(await openLibrary(), {
    name: 'a.mid',
    bytes: new Uint8Array(10_000_001),
  });

  expect(screen.getByText(/larger than 10 MB/)).toBeOnTheScreen();
});

test('a failed save is reported and leaves the Library unchanged', async () => {
  const services = await openLibrary();
  services.storage.failsToWrite = true;

  await pickFile(services, layerFile);

  expect(screen.getByText('The layer couldn’t be saved')).toBeOnTheScreen();
  expect(
    screen.getByText(EMPTY_TEXT, {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

test('a failed copy is reported', async () => {
  const services = await openLibrary();
  services.files.freeBytes = 0;

  await pickFile(services, layerFile);

  expect(screen.getByText('The file couldn’t be opened')).toBeOnTheScreen();
});

test('a free user gets the paywall before the picker', async () => {
  const services = await openLibrary(false);
  const showPicker = jest.spyOn(services.picker, 'pickFile');

  await pickFile(services, layerFile);

  expect(screen.getByRole('button', {name: 'Subscribe'})).toBeVisible();
  expect(showPicker).not.toHaveBeenCalled();
});

test('a launch removes the copy that a killed import left', async () => {
  const services = createServices();
  await services.files.writeBytes('cache/imports/earlier', layerFile.bytes);

  await renderApp({services});

  expect(await services.files.listPaths('cache/')).toEqual([]);
});

describe('"Open with"', () => {
  test('imports a layer file and shows the Library', async () => {
    const services = await renderApp({services: createServices()});

    await openWithApp(services, layerFile);

    expect(screen.getByRole('button', {name: ROW_NAME})).toBeVisible();
  });

  test('leaves an editor with unsaved changes open', async () => {
    const services = await openBlankEditor({services: createServices()});
    await pressControl('Add note');

    await openWithApp(services, layerFile);

    expect(screen.getByText('Added “Alto line”')).toBeOnTheScreen();
    expect(screen.queryByText('Discard your changes?')).toBeNull();
    expect(queryNoteGrid()).toHaveAccessibilityValue({text: /^Note 1 of 1/});
  });

  test('continues after a free user subscribes', async () => {
    const services = await renderApp({services: createServices(false)});
    await openWithApp(services, layerFile);

    await pressControl('Subscribe');
    await advanceTime(3000);

    expect(screen.getByRole('button', {name: ROW_NAME})).toBeVisible();
  });

  test('passes a melody file to the import screen', async () => {
    const services = await renderApp({services: createServices()});

    await openWithApp(services, {
      name: null,
      bytes: new TextEncoder().encode(ULTRASTAR_TEXT),
    });
    await advanceTime(1000);

    expect(screen.getByDisplayValue('Round')).toBeVisible();
  });
});
