import { test as baseTest, expect } from '@playwright/test';
import { createApiClient, createTeamOwner } from '../../server/dev/api-client.js';

export { expect };

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

const devToolsSessions = new WeakMap();

/** Returns the page's only DevTools session. A second one resets the safe area on navigation. */
export function getDevToolsSession(page) {
  return devToolsSessions.get(page);
}

// Runs in the page. The credentials are stored once, so that a reload restarts the same device.
function prepareDevice({ apiUrl, credentials }) {
  globalThis.OUTLAP_API_URL = apiUrl;
  if (credentials && !localStorage.getItem('isDevicePrepared')) {
    localStorage.setItem('isDevicePrepared', 'true');
    localStorage.setItem('outlap.credentials', JSON.stringify(credentials));
  }
  // Inter is the closest installed match for the phones' system fonts.
  const fontSheet = new CSSStyleSheet();
  fontSheet.replaceSync(`[dir=auto]:not([style*=font-family]), input, textarea, svg text
    { font-family: Inter, system-ui, sans-serif !important; }`);
  document.adoptedStyleSheets = [fontSheet];
}

/** Cuts the device off from the API, or reconnects it. The app can still be reloaded meanwhile. */
export async function setOffline(page, isOffline) {
  const apiPattern = `${process.env.API_URL}/**`;
  if (isOffline) {
    await page.route(apiPattern, (route) => route.abort('internetdisconnected'));
  } else {
    await page.unroute(apiPattern);
  }
  await page.evaluate(
    (type) => window.dispatchEvent(new Event(type)),
    isOffline ? 'offline' : 'online',
  );
}

/** Runs `openPicker` and answers the file picker with paths or `{ name, mimeType, buffer }`. */
export async function pickFiles(page, openPicker, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await chooser.setFiles(files);
}

/** Restarts the app on `path`. */
export function openPath(page, path) {
  return page.goto(process.env.APP_URL + path);
}

/** Earlier screens of a stack stay in the page, so match only what the user sees. */
export function getVisibleText(page, text, options) {
  return page.getByText(text, options).filter({ visible: true });
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' });
}

export function getInput(page, label) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function confirmDialog(page, name) {
  return getButton(page.getByRole('dialog'), name).click();
}

export const test = baseTest.extend({
  /** `createOwner({ tier, ...account })` creates a team and returns its owner's API client. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring pattern.
  createOwner: ({}, provide) => provide((options) => createTeamOwner(process.env.API_URL, options)),

  /** The shared demo team, as seedDemoTeam returns it. Tests that edit it affect each other. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring pattern.
  demo: async ({}, provide) => {
    const demo = await (await fetch(`${process.env.API_URL}/test/demo`)).json();
    expect(demo.error).toBeUndefined();
    const users = Object.entries(demo.users).map(([key, user]) => [
      key,
      createApiClient(user.baseUrl, user),
    ]);
    await provide({ ...demo, users: Object.fromEntries(users) });
  },

  /** `openApp(user, path)` opens a new device, signed in as the API client `user` unless null. */
  openApp: async ({ browser }, provide) => {
    const contexts = [];
    const pageErrors = [];

    await provide(async (user, path = '/', contextOptions = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      const { accessToken, refreshToken, member } = user ?? {};
      await context.addInitScript(prepareDevice, {
        apiUrl: process.env.API_URL,
        credentials: user && { accessToken, refreshToken, member },
      });
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack || error.message));
      const session = await context.newCDPSession(page);
      devToolsSessions.set(page, session);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
      await page.goto(process.env.APP_URL + path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
