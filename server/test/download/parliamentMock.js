import { once } from 'node:events';
import express from 'express';
import { zipSync } from 'fflate';

const MEMBER_PAGE_CAP = 20;
const DIVISION_PAGE_CAP = 25;
const REGISTER_PAGE_CAP = 20;

function getPage(items, skip, take, cap) {
  const start = Number(skip ?? 0);
  return items.slice(start, start + Math.min(Number(take ?? cap), cap));
}

function matchesMemberSearch({ houseMembershipHistory }, query) {
  const house = query['MembershipInDateRange.WasMemberOfHouse'];
  // `House` compares the latest house only, so it omits MPs who became peers.
  if (query.House) return houseMembershipHistory.at(-1).house === Number(query.House);
  return !house || houseMembershipHistory.some((entry) => entry.house === Number(house));
}

function createMembersRouter(data) {
  const router = express.Router();
  router.get('/api/Members/Search', ({ query }, response) => {
    const matches = data.histories.filter(({ value }) => matchesMemberSearch(value, query));
    const nextSkip = Number(query.skip ?? 0) + MEMBER_PAGE_CAP;
    response.json({
      items: getPage(matches, query.skip, query.take, MEMBER_PAGE_CAP).map(({ value }) => ({
        value: { id: value.id, thumbnailUrl: value.thumbnailUrl },
      })),
      totalResults: matches.length,
      // The link drops the filters, and is present on the last page too.
      links: [{ rel: 'page.next', href: `/Members/Search?skip=${nextSkip}&take=20` }],
    });
  });
  router.get('/api/Members/History', ({ query }, response) => {
    const memberIds = [query.ids].flat().map(Number);
    if (memberIds.length > MEMBER_PAGE_CAP) return response.sendStatus(400);
    response.json(data.histories.filter(({ value }) => memberIds.includes(value.id)));
  });
  router.get('/api/Members/:memberId/Portrait', ({ params }, response) => {
    const portrait = data.portraits.get(Number(params.memberId));
    if (!portrait) return response.sendStatus(204);
    response.type('jpeg').send(portrait);
  });
  return router;
}

function createVotesRouter(data) {
  const router = express.Router();
  router.get('/data/divisions.json/search', ({ query }, response) => {
    const { 'queryParameters.skip': skip, 'queryParameters.take': take } = query;
    const noVoters = { Ayes: [], Noes: [], AyeTellers: null, NoTellers: null, NoVoteRecorded: [] };
    const page = getPage(data.divisions, skip, take, DIVISION_PAGE_CAP);
    response.json(page.map((division) => ({ ...division, ...noVoters })));
  });
  router.get('/data/division/:divisionId.json', ({ params }, response) => {
    const divisionId = Number(params.divisionId);
    const division = data.divisions.find(({ DivisionId }) => DivisionId === divisionId);
    if (!division) return response.sendStatus(404);
    response.json(division);
  });
  return router;
}

function createInterestsRouter(data) {
  const router = express.Router();
  const listRegisters = (query) =>
    data.registers.filter(({ type }) => !query.Type || type === query.Type);
  router.get('/api/v2/Registers', ({ query }, response) => {
    const registers = listRegisters(query);
    const page = getPage(registers, query.Skip, query.Take, REGISTER_PAGE_CAP);
    response.json({
      totalResults: registers.length,
      items: page.map(({ id, publishedDate, type }) => ({ id, publishedDate, type })),
    });
  });
  router.get('/api/v2/Interests/csv', ({ query }, response) => {
    const register = listRegisters(query).find(({ id }) => id === Number(query.RegisterId));
    response.type('zip').send(Buffer.from(zipSync(register?.files ?? {})));
  });
  return router;
}

/**
 * Serves `data` on a loopback port as Parliament's three services do, paging caps included.
 * A test may change `data` between downloads.
 */
export async function startParliamentMock(data) {
  const requestUrls = [];
  const faults = [];
  const app = express();
  app.use((request, response, next) => {
    requestUrls.push(request.url);
    const fault = faults.find(({ urlPart, count }) => count > 0 && request.url.includes(urlPart));
    if (!fault) return next();
    fault.count -= 1;
    fault.respond(response);
  });
  app.use('/members', createMembersRouter(data));
  app.use('/votes', createVotesRouter(data));
  app.use('/interests', createInterestsRouter(data));

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;

  return {
    baseUrls: {
      members: `${origin}/members`,
      votes: `${origin}/votes`,
      interests: `${origin}/interests`,
    },
    listRequests: (urlPart) => requestUrls.filter((url) => url.includes(urlPart)),
    /** Answers the next `count` requests whose URL contains `urlPart` with `respond(response)`. */
    addFault: (urlPart, respond, count = Infinity) => faults.push({ urlPart, respond, count }),
    /** Clears the faults and the request log. */
    reset() {
      faults.length = 0;
      requestUrls.length = 0;
    },
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
