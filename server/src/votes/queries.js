import { z } from 'zod';
import { selectRows } from '../database/selectRows.js';
import { createPage, dateSchema, decodeCursor, integerSchema } from '../http/cursors.js';
import { getMember } from '../members/queries.js';
import { getDivisionUrl, getParliamentUrl } from '../sources/links.js';

const PAGE_SIZE = 25;

const positionSchema = z.tuple([dateSchema, integerSchema]);

/** The Speaker votes only to break a tie, and Sinn Féin members do not take their seats. */
const NON_VOTING_PARTIES = { Speaker: 'speaker', 'Sinn Féin': 'sinn_fein' };

function findVotes(database, { memberId, position }) {
  const [date, divisionId] = position ?? ['infinity', 0];
  return selectRows(
    database,
    `SELECT division_id AS "divisionId", votes.date, title, vote, is_teller AS "isTeller",
       aye_count AS "ayeCount", no_count AS "noCount"
     FROM votes JOIN divisions ON divisions.id = division_id
     WHERE member_id = $memberId AND (votes.date, division_id) < ($date, $divisionId)
     ORDER BY votes.date DESC, division_id DESC
     LIMIT ${PAGE_SIZE + 1}`,
    { bind: { memberId, date, divisionId } },
  );
}

async function getCoverage(database) {
  const [coverage] = await selectRows(
    database,
    'SELECT count(*) AS "divisionCount", min(date) AS "fromDate", max(date) AS "toDate" FROM divisions',
  );
  return coverage;
}

async function getEmptyReason(database, { member, coverage }) {
  const partyReason = NON_VOTING_PARTIES[member.partyHistory.at(-1)?.name];
  if (partyReason) return partyReason;
  if (coverage.divisionCount === 0) return 'not_loaded';
  const divisionsInService = await selectRows(
    database,
    `SELECT id FROM divisions, memberships
     WHERE member_id = $id AND date BETWEEN from_date AND coalesce(to_date, 'infinity')
     LIMIT 1`,
    { bind: { id: member.id } },
  );
  return divisionsInService.length > 0 ? 'none_recorded' : 'outside_coverage';
}

export async function listVotes(database, { memberId, cursor }) {
  const listIdentity = { list: 'votes', memberId };
  const position = decodeCursor(cursor, { listIdentity, positionSchema });
  const [member, rows, coverage] = await Promise.all([
    getMember(database, { memberId }),
    findVotes(database, { memberId, position }),
    getCoverage(database),
  ]);

  const votes = rows.map((row) => ({ ...row, sourceUrl: getDivisionUrl(row.divisionId) }));
  const hasNoVotes = !position && votes.length === 0;
  return {
    ...createPage(votes, {
      pageSize: PAGE_SIZE,
      listIdentity,
      getPosition: (vote) => [vote.date, vote.divisionId],
    }),
    emptyReason: hasNoVotes ? await getEmptyReason(database, { member, coverage }) : null,
    coverage,
    sourceUrl: getParliamentUrl(memberId, 'voting'),
  };
}
