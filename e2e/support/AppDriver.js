import path from 'node:path';
import { expect } from '@playwright/test';
import { bundleDirectory } from './buildBundle.js';

const BUNDLE_PATH_PATTERN = /^\/(_expo|assets)\//;
const RESPONSE_SAVE_DELAY_MS = 600;

/** Drives the app in a page as a user would, and controls its connection to the server. */
export class AppDriver {
  constructor(page) {
    this.page = page;
  }

  /** Serves the bundle from disk, as on a phone, so that the app also starts offline. */
  async install() {
    await this.page.context().route('**/*', (route, request) => {
      const { pathname } = new URL(request.url());
      if (request.isNavigationRequest()) {
        return route.fulfill({ path: path.join(bundleDirectory, 'index.html') });
      }
      if (!BUNDLE_PATH_PATTERN.test(pathname)) return route.continue();
      return route.fulfill({ path: path.join(bundleDirectory, decodeURIComponent(pathname)) });
    });
  }

  /** A cold start at `link`, the path of a seatledger:// URL. Stored data is kept. */
  async start(link = '/') {
    if (this.page.url() !== 'about:blank') await this.page.waitForTimeout(RESPONSE_SAVE_DELAY_MS);
    await this.page.goto(link);
  }

  /** Text on the frontmost screen. Covered screens stay in the DOM. */
  getText(text, options) {
    return this.page
      .getByText(text, options)
      .filter({ visible: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  async press(name) {
    await this.getButton(name).click();
  }

  async openTab(name) {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  async searchPostcode(text) {
    await expect(this.getButton(/^Financial year \d/)).toBeVisible();
    await this.page.getByRole('textbox', { name: 'Postcode' }).fill(text);
    await this.press('Search');
  }

  async selectYear(yearId) {
    await this.press(/^Financial year/);
    const sheet = this.page.getByRole('dialog');
    await sheet.getByRole('radio', { name: new RegExp(`^${yearId}`) }).click();
    await expect(sheet).toBeHidden();
  }

  async setAirplaneMode(isEnabled) {
    await this.page.context().setOffline(isEnabled);
  }

  /** Handles API requests whose path matches `pathPattern`. Returns a function that stops it. */
  async interceptRequests(pathPattern, handleRoute) {
    const matchesUrl = ({ pathname }) =>
      pathPattern.test(pathname) && !BUNDLE_PATH_PATTERN.test(pathname);
    await this.page.route(matchesUrl, (route, request) =>
      request.isNavigationRequest() ? route.fallback() : handleRoute(route),
    );
    return () => this.page.unroute(matchesUrl);
  }

  failRequests(pathPattern, status = 500, code = 'internal_error') {
    return this.interceptRequests(pathPattern, (route) =>
      route.fulfill({ status, json: { status, code } }),
    );
  }

  /** The phone stays online, but these requests cannot connect. */
  abortRequests(pathPattern = /./) {
    return this.interceptRequests(pathPattern, (route) => route.abort());
  }

  /** Holds these requests until the returned function is called. */
  async holdRequests(pathPattern) {
    let releaseRequests;
    const released = new Promise((resolve) => (releaseRequests = resolve));
    await this.interceptRequests(pathPattern, (route) => released.then(() => route.fallback()));
    return releaseRequests;
  }
}
