import {fireEvent, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../dev/createFakeServices';
import {createFakeBilling} from '../../../dev/fakeBilling';
import {
  createLayerActions,
  createSampleLayer,
} from '../../../dev/sampleData/sampleLayers';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import {saveLayer} from '../../stores/slices/layers/thunks';
import {upsertSession} from '../../stores/slices/sessions';

const SCALE = createSampleLayer({id: 'scale', title: 'Scale'});
const SCALE_ACTIONS = [saveLayer(SCALE)];

async function openLibrary(actions = [], {isSubscribed = false} = {}) {
  const services = createFakeServices({
    billing: createFakeBilling({isSubscribed}),
  });
  await renderApp({services, actions});
  await pressControl('Library', 'tab');
  return services;
}

async function searchFor(query) {
  fireEvent.changeText(screen.getByLabelText('Search title or author'), query);
  await advanceTime(100);
}

const queryButton = name => screen.queryByRole('button', {name});

test('an empty Library invites a first melody', async () => {
  await openLibrary();

  expect(screen.getByText('Draw your first melody')).toBeVisible();
  expect(queryButton('New')).toBeVisible();
});

test('a row names the title, author, lock and best score', async () => {
  const session = {
    id: 'session',
    layerId: SCALE.id,
    startedAt: '2026-01-01T10:00:00.000Z',
    accuracyPct: 91.6,
    scoredFrameCount: 200,
    speedPct: 100,
    toleranceCents: 25,
    layerNoteCount: 4,
    sungLayerNoteCount: 4,
  };
  await openLibrary([
    saveLayer({...SCALE, author: 'Ana', locked: true}),
    upsertSession({session, recording: {id: 'session', sizeBytes: 0}}),
  ]);

  expect(queryButton('Scale, Ana, locked, best score 92%')).toBeVisible();
});

test('tapping a row opens its layer in Practice', async () => {
  await openLibrary(SCALE_ACTIONS);

  await pressControl('Scale, You');

  expect(queryButton('Song: Scale')).toBeVisible();
});

test('search keeps only the matching layers', async () => {
  await openLibrary(createLayerActions('typical'));

  await searchFor('choir');

  expect(queryButton(/^Alto line/)).toBeVisible();
  expect(queryButton(/^Fifths drill/)).toBeNull();
});

test('a search without results can be cleared', async () => {
  await openLibrary(SCALE_ACTIONS);
  await searchFor('zzz');

  await pressControl('Clear search');

  expect(queryButton('Scale, You')).toBeVisible();
});

test('duplicating a preset shows the copy in My', async () => {
  await openLibrary();
  await pressControl('Browse presets');
  await searchFor('newton');
  await pressControl('Actions for Amazing Grace');

  await pressControl('Duplicate');

  expect(screen.getByRole('radio', {name: 'My'})).toBeChecked();
  expect(queryButton(/^Amazing Grace \(copy\)/)).toBeVisible();
});

test('a preset disables Edit, Share and Delete, with the reasons', async () => {
  await openLibrary();
  await pressControl('Presets', 'radio');

  await pressControl('Actions for Amazing Grace');

  expect(queryButton('Edit. Duplicate it to make your own')).toBeDisabled();
  expect(queryButton('Share. Presets can’t be shared')).toBeDisabled();
  expect(queryButton('Delete. Presets stay in the app')).toBeDisabled();
});

test.each([
  ['imported', /Its author has prohibited/],
  ['mine', /unlock it/i],
])(
  'a locked layer of origin %s disables Edit and Duplicate, with the reason',
  async (origin, reason) => {
    await openLibrary([saveLayer({...SCALE, origin, locked: true})]);

    await pressControl('Actions for Scale');

    expect(queryButton(/^Edit/)).toBeDisabled();
    expect(queryButton(/^Duplicate/)).toBeDisabled();
    expect(screen.getAllByText(reason)).toHaveLength(2);
  },
);

test('View opens a locked layer read-only', async () => {
  await openLibrary([saveLayer({...SCALE, origin: 'imported', locked: true})]);
  await pressControl('Actions for Scale');

  await pressControl('View');

  expect(screen.getByText(/Duplicate not allowed/)).toBeVisible();
});

describe('Delete', () => {
  async function requestDeletion() {
    const services = await openLibrary(SCALE_ACTIONS);
    await pressControl('Actions for Scale');
    await pressControl('Delete');
    return services;
  }

  test('removes the layer once confirmed', async () => {
    await requestDeletion();

    await pressControl('Delete layer');

    expect(screen.getByText('Draw your first melody')).toBeVisible();
  });

  test('keeps the layer if cancelled', async () => {
    await requestDeletion();

    await pressControl('Cancel');
    await advanceTime(500);

    expect(queryButton('Scale, You')).toBeVisible();
  });

  test('keeps the layer and says so if storage fails', async () => {
    const {storage} = await requestDeletion();
    storage.failsToWrite = true;

    await pressControl('Delete layer');
    await advanceTime(500);

    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
    expect(queryButton('Scale, You')).toBeVisible();
  });
});

describe('with three layers', () => {
  const actions = createLayerActions('typical');

  test('a free user sees the limit', async () => {
    await openLibrary(actions);

    expect(screen.getByText('3 of 3 free layers used')).toBeVisible();
  });

  test('a subscriber sees no limit', async () => {
    await openLibrary(actions, {isSubscribed: true});

    expect(screen.queryByText(/free layers used/)).toBeNull();
  });

  test('New layer opens the paywall for a free user', async () => {
    await openLibrary(actions);

    await pressControl('New layer');

    expect(queryButton('Subscribe')).toBeVisible();
  });

  test('Duplicate continues after a purchase', async () => {
    await openLibrary(actions);
    await pressControl('Actions for Fifths drill');
    await pressControl('Duplicate');

    await pressControl('Subscribe');
    await advanceTime(3000);

    expect(queryButton(/^Fifths drill \(copy\)/)).toBeVisible();
  });
});

test('Share opens the paywall for a free user', async () => {
  const {share} = await openLibrary(SCALE_ACTIONS);
  await pressControl('Actions for Scale');

  await pressControl('Share');

  expect(queryButton('Subscribe')).toBeVisible();
  expect(share.sharedFiles).toEqual([]);
});

test('a Library of 200 layers mounts only some of its rows', async () => {
  await openLibrary(createLayerActions('heavy'));

  expect(screen.getAllByLabelText(/^Actions for/).length).toBeLessThan(30);
});
