const axe = require('axe-core');

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'button, input, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox], [role=slider], [role=link]';

// The rules that also apply to a phone's accessibility tree.
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-roles',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'nested-interactive',
  'role-img-alt',
];

async function findAxeViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  const {violations} = await page.evaluate(
    rules =>
      window.axe.run(
        {exclude: ['[aria-hidden=true]']},
        {runOnly: rules, resultTypes: ['violations']},
      ),
    AXE_RULES,
  );
  return violations.flatMap(({id, nodes}) =>
    nodes.map(
      ({html, any}) =>
        `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 120)} ${any[0]?.message ?? ''}`,
    ),
  );
}

function findSmallTargets(page) {
  return page.evaluate(
    ([selector, minSize]) =>
      [...document.querySelectorAll(selector)]
        .filter(
          element =>
            element.checkVisibility() && !element.closest('[aria-hidden=true]'),
        )
        .map(element => ({
          name: element.ariaLabel ?? element.innerText,
          box: element.getBoundingClientRect(),
        }))
        .filter(
          ({box}) => Math.round(Math.min(box.width, box.height)) < minSize,
        )
        .map(
          ({name, box}) =>
            `target-size: "${name}" is ${Math.round(box.width)}×${Math.round(box.height)}`,
        ),
    [CONTROL_SELECTOR, MIN_TARGET_SIZE],
  );
}

/** @returns {Promise<string[]>} Missing names and roles, weak contrast, and targets under 44 points. */
async function findAccessibilityProblems(page) {
  return [
    ...(await findAxeViolations(page)),
    ...(await findSmallTargets(page)),
  ];
}

module.exports = {findAccessibilityProblems};
