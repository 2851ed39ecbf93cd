import { createTable, createTableRow } from '../test/tableFactories';
import { indexTable, selectTableRows } from './nationalTable';

function selectNames(rowOverrides, view) {
  const table = indexTable(createTable(rowOverrides.map(createTableRow)));
  const rows = selectTableRows(table, { measure: 'travel', isDescending: true, ...view });
  return rows.map(({ name }) => name);
}

const withTravel = (name, travel) => ({ name, amountsPence: { travel } });

describe('sorting', () => {
  const rows = [
    withTravel('Zero', 0),
    withTravel('Unpublished', null),
    withTravel('Positive', 500),
    withTravel('Negative', -500),
  ];

  test('descending order ends with the unpublished amounts', () => {
    expect(selectNames(rows)).toEqual(['Positive', 'Zero', 'Negative', 'Unpublished']);
  });

  test('ascending order also ends with the unpublished amounts', () => {
    const names = selectNames(rows, { isDescending: false });

    expect(names).toEqual(['Negative', 'Zero', 'Positive', 'Unpublished']);
  });

  test.each([true, false])('ties are ordered by surname with isDescending=%s', (isDescending) => {
    const tiedRows = ['Ann Young', 'Sir Tom Éames', 'Zoe Abbot'].map((name) => withTravel(name, 0));

    expect(selectNames(tiedRows, { isDescending })).toEqual([
      'Zoe Abbot',
      'Sir Tom Éames',
      'Ann Young',
    ]);
  });
});

describe('filtering', () => {
  const rows = [
    { name: 'Siôn Glyndŵr-Pryce', constituency: 'Aberwen', party: 'Meridian' },
    { name: "Niamh O'Harrow", constituency: 'St Bride’s & Eastwold', party: 'Greenway' },
    { name: 'Ada Lowell', constituency: 'Wexcombe', party: 'Commonweal', isPartYear: true },
  ];

  test.each([
    ['SION glyndwr pryce', 'Siôn Glyndŵr-Pryce'],
    ['Siôn', 'Siôn Glyndŵr-Pryce'],
    ['  pryce,   sion ', 'Siôn Glyndŵr-Pryce'],
    ['o’harrow', "Niamh O'Harrow"],
    ['oharrow', "Niamh O'Harrow"],
    ['St. Brides and Eastwold', "Niamh O'Harrow"],
    ['ada wex', 'Ada Lowell'],
  ])('searchText "%s" matches only %s', (searchText, expectedName) => {
    expect(selectNames(rows, { searchText })).toEqual([expectedName]);
  });

  test('searchText is literal text, not a pattern', () => {
    expect(selectNames(rows, { searchText: '[a-z]*' })).toEqual([]);
  });

  test('parties matches the members of any listed party', () => {
    const names = selectNames(rows, { parties: ['Greenway', 'Commonweal'] });

    expect(names).toEqual(['Ada Lowell', "Niamh O'Harrow"]);
  });

  test('isFullYearOnly excludes part-year members', () => {
    expect(selectNames(rows, { isFullYearOnly: true })).toEqual([
      'Siôn Glyndŵr-Pryce',
      "Niamh O'Harrow",
    ]);
  });
});

test('a measure ranks only the members with a published amount', () => {
  const rows = [withTravel('Published', 500), withTravel('Unpublished', null)].map(createTableRow);

  expect(indexTable(createTable(rows)).measures.travel.rankedMemberCount).toBe(1);
});
