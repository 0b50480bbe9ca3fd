/**
 * Imitates a phone's text size setting, which react-native-web does not have. The Text props that
 * limit scaling do not reach the DOM, so they are read from React's fiber tree.
 */
function scaleText(page, textScale) {
  return page.evaluate(scale => {
    function findMaxScale(element) {
      const fiberKey = Object.keys(element).find(key =>
        key.startsWith('__reactFiber'),
      );
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        const {allowFontScaling, maxFontSizeMultiplier} =
          fiber.memoizedProps ?? {};
        if (allowFontScaling === false || maxFontSizeMultiplier) {
          return allowFontScaling === false ? 1 : maxFontSizeMultiplier;
        }
      }
      return Infinity;
    }

    document.getElementById('text-scale')?.remove();
    const rules = [
      ...document.querySelectorAll('[dir="auto"], [dir="auto"] span, input'),
    ].map((element, index) => {
      const {fontSize, lineHeight} = getComputedStyle(element);
      const factor = Math.min(scale, findMaxScale(element));
      element.dataset.textIndex = index;
      return `[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${factor}) !important;
        line-height: calc(${lineHeight} * ${factor}) !important;
      }`;
    });
    if (scale !== 1) {
      document.head.append(
        Object.assign(document.createElement('style'), {
          id: 'text-scale',
          textContent: rules.join(''),
        }),
      );
    }
  }, textScale);
}

module.exports = {scaleText};
