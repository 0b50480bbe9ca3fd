const {mkdirSync} = require('node:fs');
const {expect} = require('@playwright/test');
const sharp = require('sharp');
const {findAccessibilityProblems} = require('./findAccessibilityProblems');
const {scaleText} = require('./scaleText');

const OUTPUT_DIRECTORY = 'build/screenshots';
const SHEET_GAP = 12;
// Layout, sheet and ring animations after a change of size or theme.
const SETTLING_MS = 450;

const SMALL_PHONE = {width: 360, height: 640};
const PHONE = {width: 390, height: 844};

// The last variant is also the default, so that a scene continues as it started.
const VARIANTS = [
  {
    name: 'large-text',
    viewport: SMALL_PHONE,
    colorScheme: 'dark',
    textScale: 1.3,
  },
  {
    name: 'small-dark',
    viewport: SMALL_PHONE,
    colorScheme: 'dark',
    isAudited: true,
  },
  {name: 'small-light', viewport: SMALL_PHONE, colorScheme: 'light'},
  {name: 'light', viewport: PHONE, colorScheme: 'light', isAudited: true},
  {name: 'dark', viewport: PHONE, colorScheme: 'dark'},
];

async function captureVariant(
  page,
  stateName,
  {name, viewport, colorScheme, textScale, isAudited},
) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({colorScheme});
  await page.waitForTimeout(SETTLING_MS);
  if (textScale) {
    await scaleText(page, textScale);
    await page.waitForTimeout(SETTLING_MS);
  }
  const image = await page.screenshot({
    path: `${OUTPUT_DIRECTORY}/${name}/${stateName}.png`,
  });
  if (textScale) {
    await scaleText(page, 1);
  }
  if (isAudited) {
    expect
      .soft(await findAccessibilityProblems(page), `${stateName}, ${name}`)
      .toEqual([]);
  }
  return image;
}

function writeContactSheet(stateName, images) {
  let width = SHEET_GAP;
  const layers = images.map((input, index) => {
    const left = width;
    width += VARIANTS[index].viewport.width + SHEET_GAP;
    return {input, left, top: SHEET_GAP};
  });
  const canvas = {
    width,
    height: PHONE.height + 2 * SHEET_GAP,
    channels: 3,
    background: '#555',
  };
  return sharp({create: canvas})
    .composite(layers)
    .toFile(`${OUTPUT_DIRECTORY}/${stateName}.png`);
}

/**
 * Saves the current state in both themes, at two sizes and with large text, singly and side by side,
 * and checks its accessibility. A failed check fails the scene without stopping it.
 */
async function captureState(page, stateName) {
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  const images = [];
  for (const variant of VARIANTS) {
    images.push(await captureVariant(page, stateName, variant));
  }
  await writeContactSheet(stateName, images);
}

module.exports = {captureState};
