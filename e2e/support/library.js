const {launchApp, pressControl} = require('./app');

const V1_FILE_PATH =
  require.resolve('../../src/services/layerFiles/fixtures/v1.pitchline');

async function openLibrary(page, options = {subscription: 'active'}) {
  await launchApp(page, options);
  await pressControl(page, 'Library', 'tab');
}

/** Answers the Library's file picker with `bytes`. */
async function importFile(page, bytes, name = 'layer.pitchline') {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Import file');
  await (
    await fileChooser
  ).setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });
}

async function pressLayerAction(page, title, actionName) {
  await pressControl(page, `Actions for ${title}`);
  await pressControl(page, actionName);
}

function fillField(page, name, text) {
  return page.getByRole('textbox', {name}).fill(text);
}

module.exports = {
  fillField,
  importFile,
  openLibrary,
  pressLayerAction,
  V1_FILE_PATH,
};
