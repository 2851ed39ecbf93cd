import { indexTable } from '../../../common/nationalTable';
import { createTable, createTableRow, TABLE_ROWS } from '../../../test/tableFactories';
import { createTableCsv } from './createTableCsv';

const VIEW = {
  measure: 'total',
  isDescending: true,
  searchText: '',
  parties: [],
  isFullYearOnly: false,
};

function createLines(row, { view, isSampleData = false } = {}) {
  const table = indexTable(createTable([row, createTableRow()]));
  const file = createTableCsv({ table, rows: [row], view: { ...VIEW, ...view }, isSampleData });
  return file.content.trim().split('\r\n');
}

test('the file states its year, filters, order and source', () => {
  const view = { measure: 'travel', parties: ['Meridian'], isFullYearOnly: true };

  expect(createLines(createTableRow(), { view }).slice(0, 3)).toEqual([
    '"MPs’ staffing and business costs, 2025-26"',
    '"Covers: 1 of 2 MPs. Meridian. Full-year MPs only. Travel, highest first"',
    '"Source: Independent Parliamentary Standards Authority (IPSA), November 2026"',
  ]);
});

test('sample data is not attributed to IPSA', () => {
  const lines = createLines(createTableRow(), { isSampleData: true });

  expect(lines[2]).toBe('Source: sample data about invented people');
});

test('negative, zero and unpublished amounts stay distinct', () => {
  const row = createTableRow({
    amountsPence: { office: -248_881, accommodation: 0, travel: null },
  });

  expect(createLines(row).at(-1)).toContain(',-2488.81,0.00,,');
});

test('a name that starts with = stays text', () => {
  expect(createLines(createTableRow({ name: '=1+1' })).at(-1)).toContain(",'=1+1,");
});

test('a part-year row carries its dates and the closing-costs note', () => {
  const partYearRow = TABLE_ROWS.find(({ isPartYear }) => isPartYear);

  expect(createLines(partYearRow).at(-1)).toContain(
    ',No,Part year: 1 Apr 2025 to 14 Oct 2025. Includes costs of closing the office after leaving',
  );
});
