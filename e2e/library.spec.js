const {readFileSync} = require('node:fs');
const {expect, pressControl, test} = require('./support/app');
const {
  fillField,
  importFile,
  openLibrary,
  V1_FILE_PATH,
} = require('./support/library');

async function createLockedLayer(page, {title, author}) {
  await pressControl(page, 'New layer');
  await pressControl(page, 'Add note');
  await pressControl(page, 'Layer details');
  await fillField(page, 'Title', title);
  await fillField(page, 'Author', author);
  await pressControl(page, 'Prohibit editing', 'switch');
  await pressControl(page, 'Save layer');
}

async function exportLayer(page, title) {
  await pressControl(page, `Actions for ${title}`);
  const download = page.waitForEvent('download');
  await pressControl(page, 'Share');
  return readFileSync(await (await download).path());
}

test('acceptance check 6: a locked layer shows its author on a second device, with Edit and Duplicate disabled', async ({
  page,
  browser,
}) => {
  const title = 'Alto 1/2 🎶 שיר';
  const senderContext = await browser.newContext();
  const senderPage = await senderContext.newPage();
  await openLibrary(senderPage);
  await createLockedLayer(senderPage, {title, author: 'Ana Ruiz'});
  const buffer = await exportLayer(senderPage, title);
  await senderContext.close();

  await openLibrary(page);
  await expect(page.getByText('Draw your first melody')).toBeVisible();
  await importFile(page, buffer);

  await expect(page.getByText('Ana Ruiz')).toBeVisible();
  await pressControl(page, `Actions for ${title}`);
  await expect(page.getByRole('button', {name: /^Edit/})).toBeDisabled();
  await expect(page.getByRole('button', {name: /^Duplicate/})).toBeDisabled();
});

test('acceptance check 7: a file with a corrupted byte fails with the damaged-file message', async ({
  page,
}) => {
  const buffer = readFileSync(V1_FILE_PATH);
  buffer[100] ^= 1;
  await openLibrary(page);

  await importFile(page, buffer);

  await expect(
    page.getByText('This file is damaged or from a newer version'),
  ).toBeVisible();
  await pressControl(page, 'OK');
  await expect(page.getByText('Draw your first melody')).toBeVisible();
});

test('a file imported before a relaunch is offered as the existing layer', async ({
  page,
}) => {
  await openLibrary(page);
  await importFile(page, readFileSync(V1_FILE_PATH));
  await expect(page.getByText('Added “Alto line 🎶”')).toBeVisible();

  await openLibrary(page);
  await importFile(page, readFileSync(V1_FILE_PATH));

  await expect(page.getByText('Already in your Library')).toBeVisible();
});
