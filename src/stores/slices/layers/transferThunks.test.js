import {createFakeServices} from '../../../../dev/createFakeServices';
import {createSampleLayer} from '../../../../dev/sampleData/sampleLayers';
import {seedStore} from '../../../../dev/seedStore';
import {webCrypto} from '../../../../dev/webCrypto';
import {
  decodeLayerFile,
  encodeLayerFile,
} from '../../../services/layerFiles/layerFileCodec';
import {saveLayer} from './thunks';
import {duplicateLayer, importLayerFile, shareLayer} from './transferThunks';
import {selectMyLayers} from '.';

const LOCKED_LAYER = createSampleLayer({author: 'Ana', locked: true});
const PRESET_ID = 'preset:amazing-grace';
const RESTRICTED_ERROR = {code: 'layerRestricted'};

let services;
let store;
beforeEach(async () => {
  services = createFakeServices();
  store = await seedStore(services);
});

async function importLayer(layer) {
  return store.dispatch(
    importLayerFile(await encodeLayerFile(webCrypto, layer)),
  );
}

describe('importLayerFile', () => {
  test('keeps the author and the locked flag', async () => {
    await importLayer(LOCKED_LAYER);

    expect(selectMyLayers(store.getState())).toMatchObject([
      {author: 'Ana', locked: true, origin: 'imported'},
    ]);
  });

  test('returns the existing layer for a second export of it', async () => {
    const {summary} = await importLayer(LOCKED_LAYER);

    expect(await importLayer(LOCKED_LAYER)).toEqual({summary, isNew: false});
    expect(selectMyLayers(store.getState())).toHaveLength(1);
  });

  test.each([
    [
      'one lyric',
      {
        notes: LOCKED_LAYER.notes.map((note, index) =>
          index === 3 ? {...note, lyric: 'oh'} : note,
        ),
      },
    ],
    ['the author', {author: 'Ben'}],
    ['the locked flag', {locked: false}],
  ])('adds a layer that differs only in %s', async (name, fields) => {
    await importLayer(LOCKED_LAYER);

    await importLayer({...LOCKED_LAYER, ...fields});

    expect(selectMyLayers(store.getState())).toHaveLength(2);
  });
});

describe('shareLayer', () => {
  test('names the file after the title and gives its MIME type', async () => {
    const {id} = await store.dispatch(
      saveLayer(createSampleLayer({title: 'שיר 1/2 🎶'})),
    );

    await store.dispatch(shareLayer(id));

    expect(services.share.sharedFiles).toMatchObject([
      {name: 'שיר 1 2 🎶.pitchline', mimeType: 'application/x-pitchline'},
    ]);
  });

  test('keeps the author and the flag of an imported layer', async () => {
    const {summary} = await importLayer(LOCKED_LAYER);

    await store.dispatch(shareLayer(summary.id));

    const [{bytes}] = services.share.sharedFiles;
    expect(await decodeLayerFile(webCrypto, bytes)).toMatchObject({
      author: 'Ana',
      locked: true,
    });
  });

  test.each([PRESET_ID, 'warmUp:arpeggio'])('rejects %s', async layerId => {
    await expect(store.dispatch(shareLayer(layerId))).rejects.toMatchObject(
      RESTRICTED_ERROR,
    );
  });

  test('leaves no file on a full disk', async () => {
    const {id} = await store.dispatch(saveLayer(LOCKED_LAYER));
    services.files.freeBytes = 10;

    await expect(store.dispatch(shareLayer(id))).rejects.toMatchObject({
      code: 'diskFull',
    });
    expect(await services.files.listPaths()).toEqual([]);
  });
});

describe('duplicateLayer', () => {
  test('copies a preset as an editable layer', async () => {
    await store.dispatch(duplicateLayer(PRESET_ID));

    expect(selectMyLayers(store.getState())).toMatchObject([
      {title: 'Amazing Grace (copy)', origin: 'mine', locked: false},
    ]);
  });

  test('keeps the title within 60 characters', async () => {
    const {id} = await store.dispatch(
      saveLayer(createSampleLayer({title: '🎤'.repeat(60)})),
    );

    const {title} = await store.dispatch(duplicateLayer(id));

    expect(title).toBe(`${'🎤'.repeat(53)} (copy)`);
  });

  test.each(['mine', 'imported'])(
    'rejects a locked layer of origin %s',
    async origin => {
      const {id} = await store.dispatch(saveLayer({...LOCKED_LAYER, origin}));

      await expect(store.dispatch(duplicateLayer(id))).rejects.toMatchObject(
        RESTRICTED_ERROR,
      );
    },
  );
});
