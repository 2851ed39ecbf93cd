import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { readAnnualTotals } from '../../src/releases/parsers/annualTotals.js';
import { writeSourceFile } from './support/release.js';
import { createTotalsRow, toCsv } from './support/sourceFiles.js';

async function readMeasures(...rows) {
  const [{ measures }] = await readAnnualTotals(await writeSourceFile(toCsv(rows)));
  return measures;
}

const readCells = (cells) => readMeasures(createTotalsRow(101, cells));

function omitColumns(row, pattern) {
  return Object.fromEntries(Object.entries(row).filter(([name]) => !pattern.test(name)));
}

describe('annual spend', () => {
  it('totals the five categories', async () => {
    assert.equal((await readCells()).total.amountPence, 10_152_000);
  });

  it('ignores the subtotal and total columns', async () => {
    const { total } = await readCells({
      'Subtotal of office running costs': '£9.00',
      'Overall total spend for this financial year': '£9.00',
    });
    assert.equal(total.amountPence, 10_152_000);
  });

  it('counts winding-up and start-up spend as other', async () => {
    const { other } = await readCells({
      'Other costs (uncapped)': '1',
      'Winding-up spend': '20',
      'Start-up maximum budget available': '6000',
      'Start-up spend': '300',
      'Remaining start-up budget': '5700',
    });
    assert.equal(other.amountPence, 32_100);
  });

  it('reads N/A as zero', async () => {
    assert.equal((await readCells({ 'Office spend': 'N/A' })).office.amountPence, 0);
  });

  it('reads an empty cell as not published', async () => {
    assert.equal((await readCells({ 'Office spend': '' })).office.amountPence, null);
  });

  it('sums the two rows of a member who changed seat', async () => {
    const { office } = await readMeasures(
      createTotalsRow(101),
      createTotalsRow(101, { 'Office spend': '5', 'Reason for budget set#office': 'Second seat' }),
    );
    assert.deepEqual(office, {
      amountPence: 100_500,
      budgetState: 'capped',
      budgetPence: 6_000_000,
      budgetReason: 'Office reason; Second seat',
    });
  });
});

describe('budgets', () => {
  for (const [text, expectedState] of [
    ['£0.00', 'none'],
    ['n/a', 'none'],
    ['Uncapped', 'uncapped'],
    ['', 'not_published'],
  ]) {
    it(`reads "${text}" as ${expectedState}`, async () => {
      const { accommodation } = await readCells({ 'Accommodation budget': text });
      assert.deepEqual(
        [accommodation.budgetState, accommodation.budgetPence],
        [expectedState, null],
      );
    });
  }

  it('moves a note that follows the amount to the reason', async () => {
    const { office } = await readCells({ 'Office budget': '£22,200.50\n(plus £1,000 uplift)' });
    assert.deepEqual(
      [office.budgetPence, office.budgetReason],
      [2_220_050, 'Office reason; (plus £1,000 uplift)'],
    );
  });

  it('gives each reason to the budget before it', async () => {
    const { staffing, accommodation } = await readCells();
    assert.deepEqual(
      [staffing.budgetReason, accommodation.budgetReason],
      ['Staffing reason', 'Accommodation reason'],
    );
  });

  for (const [description, omittedPattern] of [
    ['that column', /^Office budget/],
    ['that column and its reason', /^Office budget|#office/],
  ]) {
    it(`reports the office budget of a layout without ${description} as not published`, async () => {
      const { office } = await readMeasures(omitColumns(createTotalsRow(101), omittedPattern));
      assert.deepEqual([office.amountPence, office.budgetState], [100_000, 'not_published']);
    });
  }
});

describe('columns', () => {
  it('reads the older column names', async () => {
    const row = omitColumns(createTotalsRow(101), /uncapped|Winding|#winding/);
    const { travel, other } = await readMeasures({
      ...row,
      'Wind-up maximum budget available': '0',
      'Wind-up spend': '2',
      'Travel and subsistence maximum budget available': 'N/A',
      'Travel and subsistence spend': '7',
      'Other costs spend': '3',
    });
    assert.deepEqual([travel.amountPence, other.amountPence], [700, 500]);
  });

  it('refuses an unknown spend column', async () => {
    await assert.rejects(readCells({ 'Security spend': '' }), /line 1: .*"Security spend"/);
  });

  it('refuses an unknown column that holds amounts', async () => {
    await assert.rejects(readCells({ Security: '£5.00' }), /line 2: .*"Security"/);
  });

  it('ignores a copy of the member id in an unnamed last column', async () => {
    assert.deepEqual(await readMeasures({ ...createTotalsRow(101), '': 101 }), await readCells());
  });

  it('ignores an added column of notes', async () => {
    assert.deepEqual(await readCells({ Notes: 'Checked' }), await readCells());
  });

  for (const label of ['Staffing', 'Winding-up']) {
    it(`refuses a file without ${label} spend`, async () => {
      const row = omitColumns(createTotalsRow(101), new RegExp(`${label} spend`));
      await assert.rejects(readMeasures(row), /the spend column of .* is missing/);
    });
  }

  it('refuses a reason column that was moved away from its budget', async () => {
    const row = { 'Reason for budget set#staffing': '', "MP's name": '', ...createTotalsRow(101) };
    await assert.rejects(readMeasures(row), /ambiguous/);
  });

  it('refuses a row that was pasted twice', async () => {
    const row = createTotalsRow(101);
    await assert.rejects(readMeasures(row, row), /line 3: the row repeats line 2/);
  });
});
