import { expect, getVisibleText } from './fixtures.mjs';

const VIEWPORTS = { 390: { width: 390, height: 844 }, 320: { width: 320, height: 568 } };
const COLOR_SCHEMES = ['light', 'dark'];
// Two equal frames this far apart mean that layout, images and animations have settled.
const SETTLE_INTERVAL_MS = 150;
const MAX_SETTLE_ATTEMPTS = 6;

async function saveSettledScreenshot(page, path) {
  let previousImage;
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt += 1) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const image = await page.screenshot({ path });
    if (previousImage?.equals(image)) {
      return;
    }
    previousImage = image;
  }
}

/** Saves the page as screenshots/NAME-WIDTH-SCHEME.png. SCREENSHOT_WIDTHS limits the widths. */
export async function captureScreen(page, name) {
  const initialViewport = page.viewportSize();
  for (const width of process.env.SCREENSHOT_WIDTHS?.split(',') ?? ['390', '320']) {
    await page.setViewportSize(VIEWPORTS[width]);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await saveSettledScreenshot(page, `screenshots/${name}-${width}-${colorScheme}.png`);
    }
  }
  await page.setViewportSize(initialViewport);
  await page.emulateMedia({ colorScheme: 'light' });
}

export async function captureWhenVisible(page, text, name) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, name);
}
