import {scaleLinear} from 'd3-scale';
import {area, line} from 'd3-shape';
import {clamp} from '../../../domain/math/clamp';

/**
 * @typedef {object} Plot The drawing area. Its width is divided into one equal column per value.
 * @property {number} width
 * @property {number} height
 * @property {number} columnWidth
 * @property {(index: number) => number} getX The centre of a column.
 * @property {(value: number) => number} getY
 * @property {(x: number) => number} getIndex
 */

// Room for a dot on the edge of the plot.
const INSET = 7;
const PATH_DIGITS = 1;
const MAX_BAR_WIDTH = 18;
const BAR_WIDTH_RATIO = 0.75;

/** Bars are inset by this radius and stroked with round joins, which rounds their corners. */
export const BAR_RADIUS = 2;

/**
 * @param {{width: number, height: number, valueCount: number, yDomain: [number, number]}} options
 * @returns {Plot}
 */
export function createPlot({width, height, valueCount, yDomain}) {
  const getX = scaleLinear([-0.5, valueCount - 0.5], [INSET, width - INSET]);
  return {
    width,
    height,
    columnWidth: getX(1) - getX(0),
    getX,
    getY: scaleLinear(yDomain, [height - INSET, INSET]).clamp(true),
    getIndex: x => clamp(Math.round(getX.invert(x)), 0, valueCount - 1),
  };
}

const isPresent = value => value !== null;

/** Returns the SVG path of a line through `values`, broken at each null. */
export function buildLinePath(values, {getX, getY}) {
  const generatePath = line((_, index) => getX(index), getY);
  return generatePath.defined(isPresent).digits(PATH_DIGITS)(values) ?? '';
}

/** Returns the SVG path of the area between the line and the bottom of the plot. */
export function buildAreaPath(values, {getX, getY, height}) {
  const generatePath = area((_, index) => getX(index), height - INSET, getY);
  return generatePath.defined(isPresent).digits(PATH_DIGITS)(values) ?? '';
}

/** Returns the indexes of the values that no line reaches, because both neighbours are missing. */
export function findIsolatedIndexes(values) {
  const hasValue = index => isPresent(values[index] ?? null);
  return [...values.keys()].filter(
    index => hasValue(index) && !hasValue(index - 1) && !hasValue(index + 1),
  );
}

/** Returns one SVG path with a bar from `baseline` to each value that is not null. */
export function buildBarsPath(values, baseline, {getX, getY, columnWidth}) {
  const outerWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_RATIO);
  const halfWidth = Math.max(0, outerWidth / 2 - BAR_RADIUS);
  const format = coordinate => coordinate.toFixed(PATH_DIGITS);
  const baseY = format(getY(baseline));

  function buildBar(value, index) {
    const left = format(getX(index) - halfWidth);
    const right = format(getX(index) + halfWidth);
    return `M${left},${baseY}V${format(getY(value))}H${right}V${baseY}Z`;
  }

  return values
    .map((value, index) => (isPresent(value) ? buildBar(value, index) : ''))
    .join('');
}
