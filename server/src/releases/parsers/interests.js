import { basename } from 'node:path';
import { ReleaseError } from '../ReleaseError.js';
import { readCsvHeader } from './csvHeader.js';
import { readCsvRows } from './csvRows.js';
import { parseDate, parseId, parsePence, ValueError } from './values.js';

/**
 * The optional columns that are read, as column keys after "Version 1", the newest version.
 * They vary by category, and a visit repeats them per donor with a numeric suffix.
 * Nothing else is read, which keeps the address columns out of the database.
 */
const OPTIONAL_COLUMNS = {
  payerName: ['payername', 'ultimatepayername', 'donorname', 'name'],
  description: [
    'jobtitle',
    'purpose',
    'description',
    'paymentdescription',
    'payernatureofbusiness',
    'organisationdescription',
    'shareholdingthreshold',
    'propertydescription',
  ],
  value: ['value'],
  paymentType: ['paymenttype'],
  paymentRegularity: ['regularityofpayment'],
  isPaymentDonated: ['ispaymentdonated'],
  hoursWorked: ['hoursworked'],
  hoursPeriod: ['periodforhoursworked'],
  receivedDate: ['receiveddate'],
  startDate: ['startdate', 'aroseon', 'registrabledate'],
  endDate: ['enddate'],
};

function findIndexes(header, keyPattern) {
  return [...header.keys.keys()].filter((index) => keyPattern.test(header.keys[index]));
}

function mapOptionalColumns(header) {
  const indexesByField = { updatedDate: findIndexes(header, /^updated\d+$/) };
  for (const [field, keys] of Object.entries(OPTIONAL_COLUMNS)) {
    indexesByField[field] = keys.flatMap((key) =>
      findIndexes(header, new RegExp(`^version1${key}\\d*$`)),
    );
  }
  return indexesByField;
}

function parseHours(text) {
  if (!/^\d{1,6}(\.\d+)?$/.test(text)) throw new ValueError('expected a number of hours');
  return Number(text);
}

function parseRequiredText(text) {
  if (text === '') throw new ValueError('expected text');
  return text;
}

function createInterest(row, indexesByField) {
  const readValues = (field, parseValue = String) =>
    indexesByField[field]
      .map((index) => row.parseOptional(index, parseValue))
      .filter((value) => value !== null);
  const readFirst = (field, parseValue) => readValues(field, parseValue)[0] ?? null;
  const joinDistinct = (texts, separator) => [...new Set(texts)].join(separator) || null;

  const summary = row.parse('Version 1 Summary', parseRequiredText);
  const values = readValues('value', parsePence);
  const descriptions = readValues('description').filter((text) => !summary.includes(text));
  return {
    id: row.parse('Id', parseId),
    parentId: row.parseOptional('Parent Interest ID', parseId),
    memberId: row.parse('Mnis Id', parseId),
    category: row.parse('Category', parseRequiredText),
    summary,
    registeredDate: row.parseOptional('Version 1 Registered', parseDate),
    publishedDate: row.parseOptional('Version 1 Published', parseDate),
    updatedDate: readValues('updatedDate', parseDate).sort().at(-1) ?? null,
    payerName: joinDistinct(readValues('payerName'), '; '),
    description: joinDistinct(descriptions, '\n'),
    valuePence: values.length > 0 ? values.reduce((sum, pence) => sum + pence) : null,
    paymentType: joinDistinct(readValues('paymentType'), '; '),
    paymentRegularity: readFirst('paymentRegularity'),
    isPaymentDonated: /^true$/i.test(readFirst('isPaymentDonated')),
    hoursWorked: readFirst('hoursWorked', parseHours),
    hoursPeriod: readFirst('hoursPeriod'),
    receivedDate: readFirst('receivedDate', parseDate),
    startDate: readFirst('startDate', parseDate),
    endDate: readFirst('endDate', parseDate),
  };
}

/** The category's number, which gives the register's order, is published only in the file name. */
function parseCategoryNumber(path) {
  const [, categoryNumber] = /_(\d{1,2}(?:\.\d{1,2})?)_/.exec(basename(path)) ?? [];
  if (!categoryNumber) {
    throw new ReleaseError(
      "the file name has no category number. Keep Parliament's name, such as " +
        '"PublishedInterest-Category_Commons_7_Shareholdings.csv".',
      { path },
    );
  }
  const [major, minor = 0] = categoryNumber.split('.').map(Number);
  return { categoryNumber, categoryOrder: major * 100 + minor };
}

/** Reads the CSV files of one register. Returns its interests in register order, and its date. */
export async function readRegister(paths) {
  const entriesById = new Map();
  let registerDate = '';

  for (const path of paths) {
    const categoryFields = parseCategoryNumber(path);
    const header = await readCsvHeader(path, 'Mnis Id');
    const indexesByField = mapOptionalColumns(header);
    for await (const row of readCsvRows(header)) {
      const interest = { ...createInterest(row, indexesByField), ...categoryFields };
      const earlierEntry = entriesById.get(interest.id);
      if (earlierEntry) {
        throw row.createError(`interest ${interest.id} repeats ${earlierEntry.location}.`);
      }
      entriesById.set(interest.id, { interest, location: `${path}, line ${row.line}` });

      const rowRegisterDate = row.parse('Version 1 Register Date', parseDate);
      if (rowRegisterDate > registerDate) registerDate = rowRegisterDate;
    }
  }

  const interests = [...entriesById.values()]
    .map(({ interest }) => interest)
    .sort((first, second) => first.categoryOrder - second.categoryOrder);
  return { interests, registerDate };
}
