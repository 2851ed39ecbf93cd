import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { downloadRelease } from '../../src/releases/download/downloadRelease.js';
import { startParliamentMock } from './parliamentMock.js';

/** Each count spans more than one page of its service. */
export const MEMBER_COUNT = 23;
export const DIVISION_COUNT = 27;
const REGISTER_COUNT = 22;

export const MEMBER_WITH_PORTRAIT_ID = 1;
export const MEMBER_WITHOUT_PORTRAIT_ID = 2;
/** A former MP with a portrait, who now sits in the Lords. */
export const LATER_PEER_ID = 3;
export const NEVER_MP_ID = 500;
export const TODAY = '2026-12-08';

export const PORTRAIT = await sharp({
  create: { width: 6, height: 8, channels: 3, background: '#336699' },
})
  .jpeg()
  .toBuffer();

function createIds(count) {
  return Array.from({ length: count }, (_, index) => index + 1);
}

function createHistory(id) {
  const currentCommons = { house: 1, membershipEndDate: null };
  const formerCommons = { house: 1, membershipEndDate: '2024-05-30T00:00:00' };
  const lords = { house: 2, membershipEndDate: null };
  const peerHistories = { [LATER_PEER_ID]: [formerCommons, lords], [NEVER_MP_ID]: [lords] };
  return {
    value: {
      id,
      thumbnailUrl: `/api/Members/${id}/Thumbnail`,
      houseMembershipHistory: peerHistories[id] ?? [currentCommons],
    },
  };
}

export function createDivision(id) {
  return {
    DivisionId: id,
    PublicationUpdated: '2026-11-02T19:30:00',
    Ayes: [{ MemberId: 1 }],
    Noes: [{ MemberId: 2 }],
  };
}

export function createRegister(id, publishedDate, fileName, type = 'Commons') {
  return { id, publishedDate, type, files: { [fileName]: Buffer.from(`Id\n${id}\n`) } };
}

function createParliamentData() {
  return {
    histories: [...createIds(MEMBER_COUNT), NEVER_MP_ID].map(createHistory),
    portraits: new Map([MEMBER_WITH_PORTRAIT_ID, LATER_PEER_ID].map((id) => [id, PORTRAIT])),
    divisions: createIds(DIVISION_COUNT).reverse().map(createDivision),
    registers: [
      ...createIds(REGISTER_COUNT).map((id) => createRegister(id, '2026-01-05', 'older.csv')),
      createRegister(100, '2026-12-07', 'latest.csv'),
      createRegister(101, '2026-12-08', 'staff.csv', 'CommonsStaff'),
    ],
  };
}

export async function createTemporaryDirectory(testContext) {
  const directory = await mkdtemp(path.join(tmpdir(), 'seat-ledger-download-'));
  testContext.after(() => rm(directory, { recursive: true }));
  return directory;
}

/** Starts a mock and creates an empty release directory. Both are removed when the test ends. */
export async function setUpDownload(testContext, data = createParliamentData()) {
  const mock = await startParliamentMock(data);
  testContext.after(() => mock.close());
  const releaseDirectory = await createTemporaryDirectory(testContext);
  const resolvePath = (relativePath) => path.join(releaseDirectory, relativePath);

  return {
    data,
    mock,
    releaseDirectory,
    resolvePath,
    listFiles: (relativePath) => readdir(resolvePath(relativePath)),
    readJson: async (relativePath) => JSON.parse(await readFile(resolvePath(relativePath))),
    download: (options) =>
      downloadRelease(releaseDirectory, {
        baseUrls: mock.baseUrls,
        today: TODAY,
        requestsPerSecond: 10_000,
        retryCount: 2,
        firstRetryDelayMs: 1,
        ...options,
      }),
  };
}
