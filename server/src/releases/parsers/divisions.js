import { basename } from 'node:path';
import { z } from 'zod';
import { ReleaseError } from '../ReleaseError.js';
import { countSchema, idSchema, readJsonFile, textSchema, timestampDateSchema } from './json.js';

const votersSchema = z.array(z.object({ MemberId: idSchema }));

const divisionSchema = z
  .object({
    DivisionId: idSchema,
    Date: timestampDateSchema,
    Number: countSchema,
    Title: textSchema,
    AyeCount: countSchema,
    NoCount: countSchema,
    Ayes: votersSchema,
    Noes: votersSchema,
    AyeTellers: votersSchema.nullish(),
    NoTellers: votersSchema.nullish(),
  })
  .refine(
    (division) =>
      division.Ayes.length + division.Noes.length > 0 || division.AyeCount + division.NoCount === 0,
    'the division has counts but no voters, like a search result',
  );

function collectVotes({ Ayes, Noes, AyeTellers, NoTellers }) {
  const lists = [
    { voters: Ayes, side: 'aye', isTeller: false },
    { voters: Noes, side: 'no', isTeller: false },
    { voters: AyeTellers ?? [], side: 'aye', isTeller: true },
    { voters: NoTellers ?? [], side: 'no', isTeller: true },
  ];
  const votesByMemberId = new Map();
  for (const { voters, side, isTeller } of lists) {
    for (const { MemberId: memberId } of voters) {
      const earlierVote = votesByMemberId.get(memberId)?.vote ?? side;
      // The teller lists come last, so isTeller is never overwritten with false.
      votesByMemberId.set(memberId, {
        memberId,
        vote: earlierVote === side ? side : 'both',
        isTeller,
      });
    }
  }
  return [...votesByMemberId.values()];
}

/** Reads <id>.json, a response of /data/division/<id>.json. */
export async function readDivision(path) {
  const response = await readJsonFile(path, divisionSchema);
  if (response.DivisionId !== parseInt(basename(path), 10)) {
    throw new ReleaseError(`the file contains division ${response.DivisionId}.`, { path });
  }
  const division = {
    id: response.DivisionId,
    date: response.Date,
    number: response.Number,
    title: response.Title,
    ayeCount: response.AyeCount,
    noCount: response.NoCount,
  };
  return { division, votes: collectVotes(response) };
}
