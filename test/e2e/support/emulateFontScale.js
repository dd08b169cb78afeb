/* global document, getComputedStyle, MutationObserver */

/** Runs in the page. Scales each text element as React Native does, up to its own limit. */
function scaleTextElements(fontScale) {
  const TEXT_SELECTOR = ':is([dir], [dir] span, input, textarea):not([data-scaled])';
  const SCALED_RULE = `[data-scaled] {
    font-size: var(--font-size) !important;
    line-height: var(--line-height) !important;
  }`;

  // react-native-web drops both props, so they are read from the components above the element.
  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  function calculateScaledStyle(element) {
    const scale = Math.min(fontScale, getMaxScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      element,
      fontSize: `calc(${fontSize} * ${scale})`,
      lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
    };
  }

  function scaleNewElements() {
    const scaledStyles = [...document.querySelectorAll(TEXT_SELECTOR)].map(calculateScaledStyle);
    for (const { element, fontSize, lineHeight } of scaledStyles) {
      element.style.setProperty('--font-size', fontSize);
      element.style.setProperty('--line-height', lineHeight);
      element.dataset.scaled = element.style.fontSize;
    }
  }

  function rescaleResizedElements(mutations) {
    for (const { target } of mutations) {
      if ('scaled' in target.dataset && target.dataset.scaled !== target.style.fontSize) {
        delete target.dataset.scaled;
        scaleNewElements();
      }
    }
  }

  document.addEventListener('DOMContentLoaded', () => {
    document.head.appendChild(document.createElement('style')).textContent = SCALED_RULE;
  });
  new MutationObserver(scaleNewElements).observe(document, { childList: true, subtree: true });
  new MutationObserver(rescaleResizedElements).observe(document, {
    attributeFilter: ['style'],
    subtree: true,
  });
}

/** Imitates a phone's text size setting, which react-native-web fixes at 1. */
export async function emulateFontScale(page, fontScale) {
  await page.addInitScript(scaleTextElements, fontScale);
  await page.route('**/index-*.js', async (route) => {
    const response = await route.fetch();
    const bundle = await response.text();
    await route.fulfill({
      response,
      body: bundle.replaceAll('fontScale: 1,', `fontScale: ${fontScale},`),
    });
  });
}
