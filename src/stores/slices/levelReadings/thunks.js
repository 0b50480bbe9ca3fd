import {AppError} from '../../../domain/errors/AppError';
import {createTaskQueue} from '../../../services/async/createTaskQueue';
import {flushStore} from '../../flushStore';
import {removeLevelReading, upsertLevelReading} from '.';

export const getCurveKey = readingId => `levelCurve:${readingId}`;

// A checkpoint, the final save and a deletion use the same key, so they must not overlap.
const enqueueTask = createTaskQueue();

/**
 * Stores a reading, replacing an earlier checkpoint of it. If the curve cannot be written, the
 * figures are still kept for the next flush.
 * @param {import('../../../services/meter/startReading').ReadingResult} result
 * @returns {Promise<boolean>} Whether all of it is in storage.
 */
export const saveLevelReading =
  ({reading, curve}) =>
  (dispatch, getState, {chunkedStorage}) =>
    enqueueTask(async () => {
      const isCurveStored = await chunkedStorage
        .setItem(getCurveKey(reading.id), JSON.stringify(curve))
        .then(
          () => true,
          () => false,
        );
      dispatch(upsertLevelReading(reading));
      return (await dispatch(flushStore())) && isCurveStored;
    });

/** Resolves with one level per second. Rejects if the curve is missing or unreadable. */
export const loadLevelCurve =
  readingId =>
  (dispatch, getState, {chunkedStorage}) =>
    enqueueTask(async () => {
      const key = getCurveKey(readingId);
      const curve = JSON.parse(await chunkedStorage.getItem(key));
      if (!(curve?.length > 0 && curve.every(Number.isFinite))) {
        throw new AppError('storageCorrupt', `Key "${key}" holds no curve`);
      }
      return curve;
    });

export const deleteLevelReading =
  readingId =>
  (dispatch, getState, {chunkedStorage}) =>
    enqueueTask(async () => {
      dispatch(removeLevelReading(readingId));
      if (await dispatch(flushStore())) {
        // No record names the curve any more, so a failure only leaves an unused key.
        await chunkedStorage.removeItem(getCurveKey(readingId)).catch(() => {});
      }
    });
