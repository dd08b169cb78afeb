export function scrollToTop(locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

export function scrollToCenter(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}
