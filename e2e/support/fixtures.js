import { once } from 'node:events';
import { test as baseTest, expect } from '@playwright/test';
import { createDevelopmentApp } from '../../server/dev/createDevelopmentApp.js';
import { setFlags } from '../../server/src/flags/queries.js';
import { createRenderer } from '../../server/src/graphics/createRenderer.js';
import { createSampleDatabase } from '../../server/test/support/sampleDatabase.js';
import { AppDriver } from './AppDriver.js';

export { expect };

export const test = baseTest.extend({
  /** The real server on its own database with the sample release, one per worker. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, use) => {
      const { database, drop } = await createSampleDatabase();
      const renderer = createRenderer();
      const server = {
        database,
        isRenderingFailing: false,
        setFlags: (flags) => setFlags(database, flags),
      };
      const render = (...renderArguments) =>
        server.isRenderingFailing
          ? Promise.reject(new Error('The test set isRenderingFailing=true.'))
          : renderer.render(...renderArguments);
      const httpServer = createDevelopmentApp({
        database,
        renderer: { render },
        config: { writeRateLimitPerMinute: 10_000 },
      }).listen(0, '127.0.0.1');
      await once(httpServer, 'listening');
      server.url = `http://127.0.0.1:${httpServer.address().port}`;

      await use(server);

      httpServer.close();
      httpServer.closeAllConnections();
      await renderer.close();
      await drop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  baseURL: ({ server }, use) => use(server.url),

  /** A fresh install. An uncaught error in the page fails the test. */
  app: async ({ page, server }, use) => {
    server.isRenderingFailing = false;
    await server.setFlags({ purchasesEnabled: true, graphicPortraitsEnabled: true });
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    const app = new AppDriver(page);
    await app.install();

    await use(app);

    expect(pageErrors).toEqual([]);
  },
});
