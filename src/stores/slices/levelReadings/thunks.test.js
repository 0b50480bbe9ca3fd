import {createFakeServices} from '../../../../dev/createFakeServices';
import {seedStore} from '../../../../dev/seedStore';
import {createReadingResult} from '../../../../dev/testing/createReadingResult';
import {selectLevelReadings} from '.';
import {deleteLevelReading, loadLevelCurve, saveLevelReading} from './thunks';

const RESULT = createReadingResult(new Date(2027, 0, 11, 9));
const READING_ID = RESULT.reading.id;

const listCurveKeys = ({storage}) =>
  [...storage.values.keys()].filter(key => key.startsWith('levelCurve:'));

test('the final save replaces a checkpoint that is still being written', async () => {
  const services = createFakeServices();
  const finalResult = {
    reading: {...RESULT.reading, durationMs: 6000},
    curve: [...RESULT.curve, 70],
  };
  await seedStore(services, [
    dispatch => {
      dispatch(saveLevelReading(RESULT));
      return dispatch(saveLevelReading(finalResult));
    },
  ]);

  const {dispatch, getState} = await seedStore(services);

  expect(selectLevelReadings(getState())).toEqual([finalResult.reading]);
  expect(await dispatch(loadLevelCurve(READING_ID))).toEqual(finalResult.curve);
});

test('deleting a reading removes its curve', async () => {
  const services = createFakeServices();

  await seedStore(services, [
    saveLevelReading(RESULT),
    deleteLevelReading(READING_ID),
  ]);

  expect(listCurveKeys(services)).toEqual([]);
});

test('loading a missing curve rejects', async () => {
  const {dispatch} = await seedStore(createFakeServices());

  await expect(dispatch(loadLevelCurve(READING_ID))).rejects.toMatchObject({
    code: 'storageCorrupt',
  });
});
