const {expect, pressControl, test} = require('./support/app');
const {openProfile} = require('./support/profile');

test('Progress continues to 30 days after a purchase, and a touch reads the oldest day', async ({
  page,
}) => {
  await page.clock.setSystemTime(new Date(2027, 0, 11, 12));
  await openProfile(page, {sampleData: 'typical', subscription: 'none'});
  await pressControl(page, 'Progress');

  await pressControl(page, '30 days', 'radio');
  await pressControl(page, /^Subscribe/);
  await expect(page.getByRole('radio', {name: '30 days'})).toBeChecked();

  const chart = page.getByRole('slider', {name: /^Practice minutes chart/});
  await chart.click({position: {x: 2, y: 40}});
  await expect(chart).toHaveAttribute('aria-valuetext', /^13 December 2026: /);
});
