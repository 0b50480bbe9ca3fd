const {expect, pressControl, setPreviewOption, test} = require('./support/app');
const {openTool, pressRepeatedly} = require('./support/tools');

/** Returns the needle's position on the scale, which has 1.2 degrees per cent. */
function readNeedleCents(page) {
  return page.getByTestId('needle').evaluate(element => {
    const {a, b} = new window.DOMMatrix(
      window.getComputedStyle(element).transform,
    );
    return Math.round((Math.atan2(b, a) * 180) / Math.PI / 1.2);
  });
}

test('acceptance check 2: with A4 at 432, 440 Hz reads +32 cents', async ({
  page,
}) => {
  await openTool(page, 'Tuner', {input: 'tone', toneHz: 440});

  await pressRepeatedly(page, 'Decrease A4 reference', 8);

  await expect(page.getByText('+32¢ · Tune down')).toBeVisible();
  await expect.poll(() => readNeedleCents(page)).toBe(32);
});

test('a slack guitar string pins the needle and is then brought into tune', async ({
  page,
}) => {
  // 150 cents below A2.
  await openTool(page, 'Tuner', {input: 'tone', toneHz: 100.87});
  await pressControl(page, /^Instrument/);
  await pressControl(page, 'Guitar, Standard', 'radio');
  await expect(page.getByText('−150¢ · Tune up')).toBeVisible();
  await expect.poll(() => readNeedleCents(page)).toBe(-50);

  await setPreviewOption(page, 'toneHz', 110);

  await expect(
    page.getByRole('button', {name: 'String 5, A2, tuned'}),
  ).toBeVisible();
});
