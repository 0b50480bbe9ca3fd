import {createFakeServices} from '../../../../dev/createFakeServices';
import {createSampleLayer} from '../../../../dev/sampleData/sampleLayers';
import {seedStore} from '../../../../dev/seedStore';
import {webCrypto} from '../../../../dev/webCrypto';
import {encodeLayerFile} from '../../../services/layerFiles/layerFileCodec';
import {flushStore} from '../../flushStore';
import {loadStore} from '../../loadStore';
import {deleteLayer, loadLayer, saveLayer} from './thunks';
import {importLayerFile} from './transferThunks';
import {selectMyLayers} from '.';

const OLD_LAYER = createSampleLayer({
  id: 'old',
  title: 'Old',
  phraseMidi: [60],
});
const NEW_LAYER = createSampleLayer({title: 'New', phraseMidi: [72, 74]});

const describeLayer = ({title, notes}) => ({title, notes});
const INITIAL_LIBRARY = [describeLayer(OLD_LAYER)];

const importNewLayer = async dispatch =>
  dispatch(importLayerFile(await encodeLayerFile(webCrypto, NEW_LAYER)));

async function readLibrary(store) {
  const layers = await Promise.all(
    selectMyLayers(store.getState()).map(({id}) =>
      store.dispatch(loadLayer(id)),
    ),
  );
  return layers.map(describeLayer);
}

/**
 * Launches a store that holds OLD_LAYER and dispatches `thunk`. Each storage call that it causes
 * first awaits `interceptCall(callIndex)`.
 */
async function startOperation(thunk, interceptCall) {
  const services = createFakeServices();
  await seedStore(services, [saveLayer(OLD_LAYER)]);
  const storage = {...services.storage};
  const store = await loadStore({...services, storage}, {onWriteError() {}});
  await store.dispatch(flushStore());

  let callCount = 0;
  for (const method of ['getMany', 'setMany', 'removeMany']) {
    storage[method] = async argument => {
      await interceptCall(callCount++);
      return services.storage[method](argument);
    };
  }
  const didSucceed = store.dispatch(thunk).then(
    () => true,
    () => false,
  );
  return {services, store, didSucceed};
}

async function listCallIndices(thunk) {
  const callIndices = [];
  const {didSucceed} = await startOperation(thunk, index =>
    callIndices.push(index),
  );
  await didSucceed;
  return callIndices;
}

/** Returns the Library after a relaunch, when the process ends just before call `killIndex`. */
async function readLibraryAfterKill(thunk, killIndex) {
  let reportKill;
  const killed = new Promise(resolve => (reportKill = resolve));
  const {services} = await startOperation(thunk, index => {
    return index < killIndex ? undefined : new Promise(() => reportKill());
  });
  await killed;
  return readLibrary(await seedStore(services));
}

describe.each([
  ['saving a new layer', saveLayer(NEW_LAYER), [NEW_LAYER, OLD_LAYER]],
  ['saving a changed layer', saveLayer({...NEW_LAYER, id: 'old'}), [NEW_LAYER]],
  ['deleting a layer', deleteLayer('old'), []],
  ['importing a layer', importNewLayer, [NEW_LAYER, OLD_LAYER]],
])('%s', (name, thunk, finalLayers) => {
  const finalLibrary = finalLayers.map(describeLayer);
  let callIndices;
  beforeAll(async () => {
    callIndices = await listCallIndices(thunk);
  });

  test('is stored when it resolves', async () => {
    const {services, didSucceed} = await startOperation(thunk, () => {});

    expect(await didSucceed).toBe(true);
    expect(await readLibrary(await seedStore(services))).toEqual(finalLibrary);
  });

  test('is atomic when the process is killed at any storage call', async () => {
    expect.hasAssertions();
    for (const killIndex of callIndices) {
      expect([INITIAL_LIBRARY, finalLibrary]).toContainEqual(
        await readLibraryAfterKill(thunk, killIndex),
      );
    }
  });

  test.each([
    ['one storage call fails', (index, faultIndex) => index === faultIndex],
    [
      'storage fails from any call on',
      (index, faultIndex) => index >= faultIndex,
    ],
  ])(
    'reports the outcome that is stored when %s',
    async (faultName, isFaulty) => {
      expect.hasAssertions();
      for (const faultIndex of callIndices) {
        let isRepaired = false;
        const {services, store, didSucceed} = await startOperation(
          thunk,
          index => {
            if (!isRepaired && isFaulty(index, faultIndex)) {
              throw new Error(`Storage call ${index} failed`);
            }
          },
        );
        const expectedLibrary = (await didSucceed)
          ? finalLibrary
          : INITIAL_LIBRARY;
        isRepaired = true;
        await store.dispatch(flushStore());

        expect(await readLibrary(store)).toEqual(expectedLibrary);
        expect(await readLibrary(await seedStore(services))).toEqual(
          expectedLibrary,
        );
      }
    },
  );
});
