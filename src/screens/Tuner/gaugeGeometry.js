export const GAUGE_RANGE_CENTS = 50;
export const DEGREES_PER_CENT = 1.2;

const MAX_RADIUS = 210;
const EDGE_MARGIN = 14;
const TOP_MARGIN = 8;
const LABEL_MARGIN = 24;

const convertCentsToRadians = cents =>
  (cents * DEGREES_PER_CENT * Math.PI) / 180;

/**
 * @param {number} width
 * @returns {{
 *   radius: number,
 *   centerX: number,
 *   centerY: number,
 *   height: number,
 *   getPoint: (cents: number, inset: number) => {x: number, y: number},
 * }} `inset` is the distance from the arc towards its centre.
 */
export function createGaugeGeometry(width) {
  const maxRadians = convertCentsToRadians(GAUGE_RANGE_CENTS);
  const centerX = width / 2;
  const radius = Math.min(
    MAX_RADIUS,
    (centerX - EDGE_MARGIN) / Math.sin(maxRadians),
  );
  const centerY = TOP_MARGIN + radius;
  return {
    radius,
    centerX,
    centerY,
    height: centerY - radius * Math.cos(maxRadians) + LABEL_MARGIN,
    getPoint(cents, inset) {
      const radians = convertCentsToRadians(cents);
      return {
        x: centerX + (radius - inset) * Math.sin(radians),
        y: centerY - (radius - inset) * Math.cos(radians),
      };
    },
  };
}
