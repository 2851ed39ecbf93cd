import path from 'node:path';
import { formatDate } from '../../../common/dates.js';
import { formatPence } from '../../../common/money.js';
import { formatCsvDate, writeCsvFile } from './files.js';
import { formatListName, generateOrganisationName, generatePlaceName } from './names.js';
import { INTERESTS, MEMBERS, REGISTER_DATE, UNKNOWN_MEMBER_ID } from './scenarios.js';

const FIRST_GENERATED_INTEREST_ID = 710_001;
const REGISTER_ID = 900;
const REGISTRATION_PERIOD = { fromDate: '2025-12-08', toDate: '2026-12-04' };
const HEADER = [
  'Id',
  'Parent Interest ID',
  'Category',
  'Mnis Id',
  'Member',
  'Version 1 Register Date',
  'Version 1 Register Id',
  'Version 1 Summary',
  'Version 1 Registered',
  'Version 1 Published',
];

function generateAmount(random) {
  return formatPence(random.integer(6, 100) * 5000);
}

function generateDonationSummary(random) {
  return `${generateOrganisationName(random)} - ${generateAmount(random)}`;
}

/** The register's categories. `addressColumn` is a column that the importer must not store. */
const CATEGORIES = {
  employment: {
    number: '1',
    name: 'Employment and earnings',
    weight: 2,
    addressColumn: 'Version 1 PayerPublicAddress',
    generateSummary: (random) =>
      `${random.pick(['Speaker', 'Writer', 'Adviser'])} - ${generateOrganisationName(random)}`,
  },
  payment: { number: '1.1', name: 'Employment and earnings - Ad hoc payments', weight: 0 },
  ongoing: { number: '1.2', name: 'Employment and earnings - Ongoing paid employment', weight: 0 },
  donation: {
    number: '2',
    name: 'Donations and other support (including loans) for activities as an MP',
    weight: 4,
    addressColumn: 'Version 1 DonorPublicAddress',
    generateSummary: generateDonationSummary,
  },
  gift: {
    number: '3',
    name: 'Gifts, benefits and hospitality from UK sources',
    weight: 4,
    addressColumn: 'Version 1 DonorPublicAddress',
    generateSummary: generateDonationSummary,
  },
  visit: {
    number: '4',
    name: 'Visits outside the UK',
    weight: 2,
    generateSummary: (random) =>
      `Visit to ${random.pick(['Canada', 'Ghana', 'Japan', 'Norway'])} with a cross-party group`,
  },
  property: {
    number: '6',
    name: 'Land and property (within or outside the UK)',
    weight: 1,
    generateSummary: (random) => `Property in ${generatePlaceName(random)}`,
  },
  shareholding: {
    number: '7',
    name: 'Shareholdings',
    weight: 1,
    generateSummary: (random) => `Shares in ${generatePlaceName(random)} Holdings Ltd`,
  },
  miscellaneous: {
    number: '8',
    name: 'Miscellaneous',
    weight: 4,
    generateSummary: (random) => `Patron of ${generateOrganisationName(random)} (unpaid)`,
  },
};

function listScenarioInterests() {
  const { parent, payment, ongoingPayment, withoutRegisteredDate } = INTERESTS;
  const shared = { member: MEMBERS.heldAcrossElection, registeredDate: '2026-10-19' };
  return [
    { ...shared, ...parent, category: CATEGORIES.employment, registeredDate: '2026-05-11' },
    { ...shared, ...payment, category: CATEGORIES.payment, parentId: parent.id },
    { ...shared, ...ongoingPayment, category: CATEGORIES.ongoing, parentId: parent.id },
    {
      ...shared,
      ...withoutRegisteredDate,
      category: CATEGORIES.miscellaneous,
      registeredDate: null,
    },
    {
      ...shared,
      id: 700_999,
      member: { id: UNKNOWN_MEMBER_ID, name: 'New Member' },
      category: CATEGORIES.miscellaneous,
      summary: 'School governor (unpaid)',
    },
  ];
}

function generateInterests(random, members, interestCount) {
  const excludedIds = [MEMBERS.noInterests.id, MEMBERS.abstaining.id];
  const registrants = members.filter(
    ({ id, memberships }) => memberships.at(-1).toDate === null && !excludedIds.includes(id),
  );
  const interests = listScenarioInterests();
  const addInterest = (fields) => {
    const interest = { id: FIRST_GENERATED_INTEREST_ID + interests.length, ...fields };
    interests.push(interest);
    return interest;
  };
  const addGeneratedInterest = (member, category) => {
    const registeredDate = random.date(REGISTRATION_PERIOD);
    const summary = category.generateSummary(random);
    const { id } = addInterest({ member, category, registeredDate, summary });
    if (category !== CATEGORIES.employment) return;
    addInterest({
      member,
      category: CATEGORIES.payment,
      parentId: id,
      registeredDate,
      summary: `Payment received on ${formatDate(registeredDate)} - ${generateAmount(random)}`,
    });
  };

  for (const category of [CATEGORIES.donation, CATEGORIES.gift, CATEGORIES.visit]) {
    addGeneratedInterest(MEMBERS.heldAcrossElection, category);
    addGeneratedInterest(MEMBERS.capitalCurrent, category);
  }
  addGeneratedInterest(MEMBERS.capitalCurrent, CATEGORIES.employment);
  while (interests.length < interestCount) {
    addGeneratedInterest(random.pick(registrants), random.pickWeighted(Object.values(CATEGORIES)));
  }
  return interests;
}

function createRow({ id, parentId, category, member, summary, registeredDate, publishedDate }) {
  return [
    id,
    parentId ?? '',
    category.name,
    member.id,
    formatListName(member.name),
    formatCsvDate(REGISTER_DATE),
    REGISTER_ID,
    summary,
    registeredDate ? formatCsvDate(registeredDate) : '',
    formatCsvDate(publishedDate ?? registeredDate),
    ...(category.addressColumn ? ['1 Example Street, Wexcombe'] : []),
  ];
}

export async function writeInterestFiles(outputDirectory, { random, members, interestCount }) {
  const interests = generateInterests(random, members, interestCount);
  for (const category of Object.values(CATEGORIES)) {
    const fileName = `PublishedInterest-Category_Commons_${category.number}_${category.name}.csv`;
    await writeCsvFile(path.join(outputDirectory, 'parliament/interests', fileName), {
      header: category.addressColumn ? [...HEADER, category.addressColumn] : HEADER,
      rows: interests.filter((interest) => interest.category === category).map(createRow),
    });
  }
}
