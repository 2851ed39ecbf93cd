import { randomUUID } from 'node:crypto';
import request from 'supertest';
import { createDefaultDraft } from '../../../common/graphic/draft.js';
import { MEMBERS, YEARS } from '../../dev/sample/scenarios.js';

export function createDraft(overrides = {}) {
  return {
    ...createDefaultDraft({ memberId: MEMBERS.heldAcrossElection.id, yearId: YEARS.current }),
    ...overrides,
  };
}

/** Returns one of twenty drafts that each draw a different picture. */
export function getDistinctDraft(index) {
  const themes = ['paper', 'slate', 'sand', 'mist'];
  const { categories } = createDraft();
  return createDraft({
    theme: themes[index % themes.length],
    categories: categories.slice(Math.floor(index / themes.length)),
  });
}

export function createFakeReceipt(productId = 'pack5') {
  return `fake:${productId}:${randomUUID()}`;
}

/** A renderer whose every file is different. Assign `beforeRender` to delay or fail it. */
export function createStubRenderer() {
  const renderer = {
    renderCount: 0,
    async beforeRender() {},
    async render(_graphicInput, format) {
      await renderer.beforeRender();
      renderer.renderCount += 1;
      return Buffer.from(`${format} ${randomUUID()}`);
    },
  };
  return renderer;
}

/** The HTTP calls of one app install against `app`. */
export function createInstall(app, { store = 'apple', installId = randomUUID() } = {}) {
  const get = (path) => request(app).get(path).set('X-Install-Id', installId);
  const post = (path, body) =>
    request(app)
      .post(path)
      .send({ installId, ...body });

  return {
    installId,
    buy: (receipt = createFakeReceipt()) => post('/purchases', { store, receipt }),
    restore: (receipts) => post('/purchases/restore', { store, receipts }),
    exportDraft: (body) => post('/exports', { draft: createDraft(), format: 'png', ...body }),
    getCredits: async () => (await get('/entitlement').expect(200)).body.credits,
    listExports: async () => (await get('/exports').expect(200)).body.items,
  };
}

export function getProblem(response) {
  return { status: response.status, code: response.body.code };
}
