/** Presses the button `name` and allows access as `accountName` on the fake's consent page. */
export async function linkInBrowser(page, name, accountName) {
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name, exact: true }).click();
  const popup = await popupPromise;
  await popup.getByLabel('Account name').fill(accountName);
  await popup.getByRole('button', { name: 'Allow' }).click({ noWaitAfter: true });
}
