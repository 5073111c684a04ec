import { getVisibleText } from '../browser/fixtures.mjs';
import { captureWhenVisible } from '../browser/screenshots.mjs';

export const getAnalysisPath = (session) => `/sessions/${session.id}/analysis`;
export const captureState = (page, text, name) =>
  captureWhenVisible(page, text, `analysis/${name}`);
export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

export function scrollToText(page, text, block = 'center') {
  return getVisibleText(page, text)
    .first()
    .evaluate((element, position) => element.scrollIntoView({ block: position }), block);
}
