import {clamp} from '../math/clamp';

const FLOOR_DB = -56;
const CEILING_DB = -12;

/**
 * Builds one vertical line per level, centred in a box, for a stroke with round caps.
 * @param {number[]} levelsDb
 * @param {{width: number, height: number}} size
 */
export function buildWaveformPath(levelsDb, {width, height}) {
  const barPitch = width / levelsDb.length;
  return levelsDb
    .map((levelDb, index) => {
      const fraction = clamp(
        (levelDb - FLOOR_DB) / (CEILING_DB - FLOOR_DB),
        0,
        1,
      );
      // Squaring restores some of the contrast that the decibel scale removes.
      const length = Math.max(1, Math.round(fraction * fraction * height));
      const x = Math.round((index + 0.5) * barPitch * 10) / 10;
      return `M${x} ${(height - length) / 2}v${length}`;
    })
    .join('');
}
