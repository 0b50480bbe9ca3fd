import {METER_OFFSET_RANGE_DB} from '../../constants/limits';
import {convertPowerToUnclampedDb, LEVEL_RANGE_DB} from './soundLevel';

const isInRange = (value, {min, max}) => value >= min && value <= max;

/**
 * Computes the whole-dB offset at which the meter agrees with a trusted one.
 * @param {string} referenceText The trusted meter's level as typed, with a decimal point or comma.
 * @param {{steadyPower: number, isClipped: boolean}} levels
 * @returns {{offsetDb: number} | {errorCode: 'invalidReference' | 'noSignal' | 'clipped' | 'offsetOutOfRange'}}
 */
export function computeCalibration(referenceText, {steadyPower, isClipped}) {
  const referenceDb = Number(referenceText.replace(',', '.'));
  if (!isInRange(referenceDb, LEVEL_RANGE_DB)) {
    return {errorCode: 'invalidReference'};
  }
  if (steadyPower === 0) {
    return {errorCode: 'noSignal'};
  }
  if (isClipped) {
    return {errorCode: 'clipped'};
  }
  const offsetDb = Math.round(
    referenceDb - convertPowerToUnclampedDb(steadyPower, 0),
  );
  return isInRange(offsetDb, METER_OFFSET_RANGE_DB)
    ? {offsetDb}
    : {errorCode: 'offsetOutOfRange'};
}
