const {expect, pressControl, test} = require('./support/app');
const {fillField, openLibrary, pressLayerAction} = require('./support/library');

// The canvas at its initial zoom.
const FIRST_BEAT_X = 44;
const BEAT_WIDTH = 56;

const getNoteGrid = page => page.getByRole('slider', {name: 'Note grid'});

function expectGridText(page, text) {
  return expect(getNoteGrid(page)).toHaveAttribute('aria-valuetext', text);
}

async function openBlankEditor(page, options) {
  await openLibrary(page, options);
  await pressControl(page, 'New layer');
  await expect(page.getByText('Draw your first note')).toBeVisible();
}

/** Returns the page coordinates of a beat on the row labelled `noteName`. */
async function locateCell(page, beat, noteName) {
  const grid = getNoteGrid(page);
  const label = await grid.getByText(noteName, {exact: true}).boundingBox();
  const {x} = await grid.boundingBox();
  return {
    x: x + FIRST_BEAT_X + beat * BEAT_WIDTH,
    y: label.y + label.height / 2,
  };
}

async function dragMouse(page, fromCell, toCell) {
  const from = await locateCell(page, ...fromCell);
  const to = await locateCell(page, ...toCell);
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, {steps: 8});
  await page.mouse.up();
}

/** Returns the width of the only note, in beats at the initial zoom. */
async function measureNoteBeats(page) {
  const {width} = await page.getByTestId('editor-note').boundingBox();
  return width / BEAT_WIDTH;
}

async function saveWithTitle(page, title, buttonName) {
  await pressControl(page, 'Save');
  await fillField(page, 'Title', title);
  await pressControl(page, buttonName);
  await expect(getNoteGrid(page)).toBeHidden();
}

test('acceptance check 3: a drawn 2 s note at midi 69, sung at 440 Hz, scores at least 90% and appears in History', async ({
  page,
}) => {
  await openBlankEditor(page, {input: 'tone', toneHz: 440});
  await dragMouse(page, [0, 'A4'], [4, 'A4']);
  await expectGridText(page, 'Note 1 of 1, A4, 2 s');
  await saveWithTitle(page, 'Concert A', 'Save and practise');

  await pressControl(page, 'Record');
  // The position reaches the layer's duration, which is shown beside it.
  await expect(page.getByText('0:02', {exact: true})).toHaveCount(2, {
    timeout: 15_000,
  });
  await pressControl(page, 'Stop');

  await expect(page.getByLabel(/^Accuracy, (9\d|100)%$/)).toBeVisible();
  await pressControl(page, 'Back');
  await pressControl(page, 'History');
  await expect(
    page.getByRole('button', {name: /^Concert A, .*Accuracy, (9\d|100)%$/}),
  ).toBeVisible();
});

test('a melody is drawn, edited, given lyrics and found again after a relaunch', async ({
  page,
}) => {
  await openBlankEditor(page);
  await dragMouse(page, [0, 'D4'], [1, 'D4']);
  await expectGridText(page, 'Note 1 of 1, D4, 0.5 s');
  await dragMouse(page, [1, 'G4'], [2, 'G4']);
  await expectGridText(page, 'Note 2 of 2, G4, 0.5 s');
  await dragMouse(page, [2, 'G4'], [3, 'G4']);
  await expectGridText(page, 'Note 2 of 2, G4, 1 s');
  await dragMouse(page, [0.5, 'D4'], [0.5, 'E4']);
  await expectGridText(page, 'Note 1 of 2, E4, 0.5 s');
  await fillField(page, 'Lyric', 'A-men');

  await pressControl(page, 'Erase', 'radio');
  await dragMouse(page, [0.5, 'G4'], [3.5, 'G4']);
  await expectGridText(page, '1 note');
  await pressControl(page, 'Undo');
  await expectGridText(page, 'Note 2 of 2, G4, 1 s, men');
  await saveWithTitle(page, 'Amen', 'Save layer');

  await openLibrary(page);
  await pressLayerAction(page, 'Amen', 'Edit');
  await pressControl(page, 'Lyrics');
  await expectGridText(page, 'Note 1 of 2, E4, 0.5 s, A-');
});

test('a stroke held beyond the right edge scrolls and lengthens the note', async ({
  page,
}) => {
  await openBlankEditor(page);
  const {x, y} = await locateCell(page, 0, 'A4');

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(page.viewportSize().width - 2, y, {steps: 40});
  await expect.poll(() => measureNoteBeats(page)).toBeGreaterThan(7);
  await page.mouse.up();

  // The view is under 3 s wide.
  await expectGridText(page, /A4, ([3-9]|\d\d)[.\d]* s$/);
});

test('the Move tool scrolls from an empty cell', async ({page}) => {
  await openBlankEditor(page);
  await pressControl(page, 'Move', 'radio');

  await dragMouse(page, [5, 'A4'], [0, 'A4']);

  await expect(
    getNoteGrid(page).getByText('3.2', {exact: true}),
  ).toBeInViewport();
  await expectGridText(page, '0 notes');
});

test.describe('with two fingers', () => {
  test.use({hasTouch: true});

  /** Returns a function that sends a touch event with one finger on each of the given beats. */
  async function createTouchDispatcher(page) {
    const session = await page.context().newCDPSession(page);
    const {x, y} = await locateCell(page, 0, 'A4');
    return (type, beats) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: beats.map((beat, id) => ({
          id,
          x: x + beat * BEAT_WIDTH,
          y,
        })),
      });
  }

  test('a pinch zooms in without drawing', async ({page}) => {
    await openBlankEditor(page);
    await pressControl(page, 'Add note');
    const dispatchTouch = await createTouchDispatcher(page);

    await dispatchTouch('touchStart', [2, 3]);
    for (let step = 1; step <= 10; step++) {
      await dispatchTouch('touchMove', [2 - step / 10, 3 + step / 10]);
    }
    await dispatchTouch('touchEnd', []);

    await expect.poll(() => measureNoteBeats(page)).toBeGreaterThan(1.5);
    await expectGridText(page, 'Note 1 of 1, G4, 0.5 s');
  });

  test('a second finger cancels a stroke', async ({page}) => {
    await openBlankEditor(page);
    const dispatchTouch = await createTouchDispatcher(page);
    await dispatchTouch('touchStart', [0]);
    await dispatchTouch('touchMove', [1]);
    await dispatchTouch('touchMove', [2]);
    await expect(page.getByTestId('editor-note')).toHaveCount(1);

    await dispatchTouch('touchStart', [2, 4]);
    await dispatchTouch('touchEnd', []);

    await expect(page.getByTestId('editor-note')).toHaveCount(0);
    await expectGridText(page, '0 notes');
  });
});

test('unsaved notes return after the app is terminated in the background', async ({
  page,
}) => {
  await openBlankEditor(page);
  await dragMouse(page, [0, 'A4'], [2, 'A4']);
  await expectGridText(page, 'Note 1 of 1, A4, 1 s');
  await page.evaluate(() =>
    window.preview.services.appLifecycle.setForeground(false),
  );
  await expect
    .poll(() =>
      page.evaluate(async () =>
        JSON.stringify(
          await window.preview.services.storage.getMany(['slice:layers#0']),
        ),
      ),
    )
    .toContain('durationMs');

  await page.reload();

  await expectGridText(page, '1 note');
});
