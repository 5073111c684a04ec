/** Returns the milliseconds from a click on `locator` to the frame in which `selector` matches. */
export function measureTapMs(locator, selector) {
  return locator.evaluate(async (element, expectedSelector) => {
    const startTime = performance.now();
    element.click();
    do {
      await new Promise(requestAnimationFrame);
    } while (!document.querySelector(expectedSelector));
    return performance.now() - startTime;
  }, selector);
}
