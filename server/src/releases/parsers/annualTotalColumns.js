import { quoteValue } from '../ReleaseError.js';

/** IPSA's budget headings, by column key prefix. Winding-up and start-up spend count as "other". */
const HEADINGS = [
  { pattern: /^office(costs)?/, label: 'Office', category: 'office', isCapped: true },
  { pattern: /^staffing/, label: 'Staffing', category: 'staffing', isCapped: true },
  { pattern: /^accommodation/, label: 'Accommodation', category: 'accommodation', isCapped: true },
  { pattern: /^travel(and)?subsistence/, label: 'Travel and subsistence', category: 'travel' },
  { pattern: /^othercosts/, label: 'Other costs', category: 'other' },
  { pattern: /^wind(ing)?up/, label: 'Winding-up', category: 'other', isOptional: true },
  { pattern: /^startup/, label: 'Start-up', category: 'other', isOptional: true },
];

const ROLES_BY_SUFFIX = new Map([
  ['spend', 'spendIndex'],
  ['uncapped', 'spendIndex'],
  ['budget', 'budgetIndex'],
  ['maximumbudgetavailable', 'budgetIndex'],
]);

// Some tools number repeated column names when they save a file.
const REASON_PATTERN = /^reasonforbudgetset\d*$/;
const IGNORED_PATTERN =
  /^(pid|mps?name|(previous)?constituency(since.*)?|remaining.*budget|subtotal.*|(overall)?total(spend.*)?)$/;
const SPEND_PATTERN = /spend|cost|uncapped|budget|expens/;

/**
 * Every reason column has the same name, so only its position tells which budget it explains:
 * the one before it or, if the columns were reversed, the one after it. 2011-12 has the office
 * reason without its budget, and there the spend column on its other side identifies it.
 */
function assignReasonColumns(header, headings, reasonIndexes) {
  for (const offset of [-1, 1]) {
    const owners = reasonIndexes.map((index) =>
      headings.find(({ budgetIndex, spendIndex, isCapped }) =>
        isCapped && budgetIndex === undefined
          ? spendIndex === index - offset
          : budgetIndex === index + offset,
      ),
    );
    if (owners.every(Boolean)) {
      for (const [index, owner] of owners.entries()) owner.reasonIndex = reasonIndexes[index];
      return;
    }
  }
  throw header.createError(
    'a "Reason for budget set" column is not next to a budget column, so its budget is ambiguous. ' +
      'Put each one directly after its budget column.',
  );
}

export function describeUnknownColumn(columnName) {
  return `unknown spend column ${quoteValue(columnName)}. Leaving it out would understate totals, so it needs a category in the importer, or removing if it is not IPSA's.`;
}

/**
 * Maps the header of an annual totals file, whose columns vary by year.
 * Returns the headings that are present, each with its `spendIndex`, `budgetIndex` and
 * `reasonIndex`, and the `unknownIndexes` of columns that must not contain amounts.
 */
export function mapAnnualTotalColumns(header) {
  const headings = HEADINGS.map((heading) => ({ ...heading }));
  const reasonIndexes = [];
  const unknownIndexes = [];

  for (const [index, key] of header.keys.entries()) {
    const heading = headings.find(({ pattern }) => pattern.test(key));
    const role = heading && ROLES_BY_SUFFIX.get(key.replace(heading.pattern, ''));
    if (role && heading[role] !== undefined) {
      throw header.createError(`column ${quoteValue(header.names[index])} appears more than once.`);
    }
    if (role) heading[role] = index;
    else if (REASON_PATTERN.test(key)) reasonIndexes.push(index);
    else if (IGNORED_PATTERN.test(key)) continue;
    else if (SPEND_PATTERN.test(key)) {
      throw header.createError(describeUnknownColumn(header.names[index]));
    } else unknownIndexes.push(index);
  }

  for (const { label, spendIndex, budgetIndex, isOptional } of headings) {
    if (spendIndex === undefined && (!isOptional || budgetIndex !== undefined)) {
      throw header.createError(`the spend column of "${label}" is missing.`);
    }
  }
  assignReasonColumns(header, headings, reasonIndexes);
  return {
    headings: headings.filter(({ spendIndex }) => spendIndex !== undefined),
    unknownIndexes,
  };
}
