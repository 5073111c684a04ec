import { expect, getVisibleText } from './fixtures.mjs';
import { captureScreen } from './screenshots.mjs';

/** Captures the screen once `text` shows, scrolled to it when `block` is given. */
export async function capturePostScreen(page, text, name, block) {
  const target = getVisibleText(page, text).first();
  await expect(target).toBeVisible();
  if (block) {
    await target.evaluate(
      (element, position) => element.scrollIntoView({ block: position }),
      block,
    );
  }
  await captureScreen(page, `publishing/${name}`);
}
