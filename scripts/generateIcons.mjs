// Renders the SVGs in assets/icon as the app icons of both native projects. The Play Store icon and
// the input of the splash screen generator go to build/icons.
import {mkdirSync, readFileSync} from 'node:fs';
import {dirname} from 'node:path';
import sharp from 'sharp';

// An adaptive icon's layers are 108 dp wide, of which a launcher shows the central 72.
const LAYER_DP = 108;
const VISIBLE_DP = 72;
const LEGACY_ICON_DP = 48;
const MASTER_SCALE = 16;
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_ICON_DIRECTORY = 'ios/Pitchline/Images.xcassets/AppIcon.appiconset';
const CORNER_RADIUS_RATIO = 0.22;

function renderLayer(name) {
  return sharp(`assets/icon/${name}.svg`, {density: 72 * MASTER_SCALE})
    .png()
    .toBuffer();
}

function overlayImage(base, input, blend = 'over') {
  return sharp(base).composite([{input, blend}]).png().toBuffer();
}

function cropToVisibleArea(image) {
  const margin = ((LAYER_DP - VISIBLE_DP) / 2) * MASTER_SCALE;
  const size = VISIBLE_DP * MASTER_SCALE;
  return sharp(image)
    .extract({left: margin, top: margin, width: size, height: size})
    .toBuffer();
}

function roundCorners(image, radiusRatio) {
  const size = VISIBLE_DP * MASTER_SCALE;
  const mask = `<svg width="${size}" height="${size}"><rect width="100%" height="100%" rx="${size * radiusRatio}"/></svg>`;
  return overlayImage(image, Buffer.from(mask), 'dest-in');
}

function writePng(image, size, path) {
  mkdirSync(dirname(path), {recursive: true});
  return sharp(image).resize(size).png({compressionLevel: 9}).toFile(path);
}

const background = await renderLayer('background');
const foreground = await renderLayer('foreground');
const squareIcon = await cropToVisibleArea(
  await overlayImage(background, foreground),
);
const roundedIcon = await roundCorners(squareIcon, CORNER_RADIUS_RATIO);
const circularIcon = await roundCorners(squareIcon, 0.5);
// The App Store rejects an icon with an alpha channel.
const opaqueIcon = await sharp(squareIcon).removeAlpha().toBuffer();

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const prefix = `android/app/src/main/res/mipmap-${density}/ic_launcher`;
  await writePng(roundedIcon, LEGACY_ICON_DP * scale, `${prefix}.png`);
  await writePng(circularIcon, LEGACY_ICON_DP * scale, `${prefix}_round.png`);
  await writePng(background, LAYER_DP * scale, `${prefix}_background.png`);
  await writePng(foreground, LAYER_DP * scale, `${prefix}_foreground.png`);
}

const {images} = JSON.parse(
  readFileSync(`${IOS_ICON_DIRECTORY}/Contents.json`, 'utf8'),
);
for (const {filename, size, scale} of images) {
  const pixelSize = parseFloat(size) * parseFloat(scale);
  await writePng(opaqueIcon, pixelSize, `${IOS_ICON_DIRECTORY}/${filename}`);
}

await writePng(squareIcon, 512, 'build/icons/play-store.png');
await writePng(roundedIcon, 512, 'build/icons/splash-logo.png');
