const {expect, test: baseTest} = require('@playwright/test');

const LOCAL_URL_PATTERN = /^(http:\/\/127\.0\.0\.1:|blob:|data:)/;

/** Every test also fails on an uncaught page error or a request that leaves the preview. */
const test = baseTest.extend({
  page: async ({page}, provideFixture) => {
    const problems = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('request', request => {
      if (!LOCAL_URL_PATTERN.test(request.url())) {
        problems.push(`Request to ${request.url()}`);
      }
    });
    await provideFixture(page);
    expect(problems).toEqual([]);
  },
});

/** Launches the app with the preview's options. Calling it again relaunches with the same data. */
async function launchApp(page, options = {}) {
  await page.goto(`/?${new URLSearchParams({input: 'silence', ...options})}`);
  await expect(page.getByRole('tab', {name: 'Practice'})).toBeVisible();
}

function pressControl(page, name, role = 'button') {
  return page.getByRole(role, {name, exact: typeof name === 'string'}).click();
}

function setPreviewOption(page, name, value) {
  return page.evaluate(
    entry => window.preview.setOption(...entry),
    [name, value],
  );
}

module.exports = {expect, launchApp, pressControl, setPreviewOption, test};
