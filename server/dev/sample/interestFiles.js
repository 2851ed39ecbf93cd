import path from 'node:path';
import { formatCsvDate, writeCsvFile } from './files.js';
import { INTEREST_CATEGORIES as CATEGORIES, SAMPLE_ADDRESS } from './interestCategories.js';
import { formatListName } from './names.js';
import { INTERESTS, MEMBERS, REGISTER_DATE, UNKNOWN_MEMBER_ID } from './scenarios.js';

const FIRST_GENERATED_INTEREST_ID = 710_001;
const REGISTER_ID = 900;
const REGISTRATION_PERIOD = { fromDate: '2025-12-08', toDate: '2026-12-04' };
const IDENTITY_COLUMNS = ['Id', 'Parent Interest ID', 'Category', 'Mnis Id', 'Member'];
const SHARED_FIELD_NAMES = ['Register Date', 'Register Id', 'Summary', 'Registered', 'Published'];

function listScenarioInterests() {
  const { parent, payment, ongoingPayment, withoutRegisteredDate } = INTERESTS;
  const member = MEMBERS.heldAcrossElection;
  return [
    {
      ...parent,
      member,
      category: CATEGORIES.employment,
      registeredDate: '2026-05-11',
      fields: {
        JobTitle: 'Columnist',
        PayerName: 'The Wexcombe Courier',
        PayerPublicAddress: SAMPLE_ADDRESS,
      },
    },
    {
      ...payment,
      member,
      category: CATEGORIES.payment,
      parentId: parent.id,
      registeredDate: '2026-10-19',
      fields: {
        ReceivedDate: '12/10/2026',
        PaymentType: 'Monetary',
        Value: '350.00',
        HoursWorked: '3.00',
      },
    },
    {
      ...ongoingPayment,
      member,
      category: CATEGORIES.ongoing,
      parentId: parent.id,
      registeredDate: '2026-05-11',
      fields: {
        RegularityOfPayment: 'Monthly',
        StartDate: '01/05/2026',
        PeriodForHoursWorked: 'Monthly',
        PaymentType: 'Monetary',
        Value: '1200.00',
        HoursWorked: '8.00',
      },
    },
    { ...withoutRegisteredDate, member, category: CATEGORIES.miscellaneous },
    {
      id: 700_999,
      member: { id: UNKNOWN_MEMBER_ID, name: 'New Member' },
      category: CATEGORIES.miscellaneous,
      registeredDate: REGISTER_DATE,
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

  function addInterest(member, category, parent) {
    const id = FIRST_GENERATED_INTEREST_ID + interests.length;
    const registeredDate = parent?.registeredDate ?? random.date(REGISTRATION_PERIOD);
    const entry = category.generateEntry(random, registeredDate);
    const interest = { id, parentId: parent?.id, member, category, registeredDate, ...entry };
    interests.push(interest);
    if (category === CATEGORIES.employment) addInterest(member, CATEGORIES.payment, interest);
  }

  for (const category of [CATEGORIES.donation, CATEGORIES.gift, CATEGORIES.visit]) {
    addInterest(MEMBERS.heldAcrossElection, category);
    addInterest(MEMBERS.capitalCurrent, category);
  }
  addInterest(MEMBERS.capitalCurrent, CATEGORIES.employment);
  while (interests.length < interestCount) {
    addInterest(random.pick(registrants), random.pickWeighted(Object.values(CATEGORIES)));
  }
  return interests;
}

function createRow(interest, fieldNames) {
  const { id, parentId, category, member, summary, registeredDate, publishedDate } = interest;
  return [
    id,
    parentId,
    category.name,
    member.id,
    formatListName(member.name),
    formatCsvDate(REGISTER_DATE),
    REGISTER_ID,
    summary,
    registeredDate && formatCsvDate(registeredDate),
    formatCsvDate(publishedDate ?? registeredDate),
    ...fieldNames.map((fieldName) => interest.fields[fieldName]),
  ];
}

export async function writeInterestFiles(outputDirectory, { random, members, interestCount }) {
  const allInterests = generateInterests(random, members, interestCount);
  for (const category of new Set(allInterests.map((interest) => interest.category))) {
    const interests = allInterests.filter((interest) => interest.category === category);
    const fieldNames = Object.keys(interests[0].fields ?? {});
    const fileName = `PublishedInterest-Category_Commons_${category.number}_${category.name}.csv`;
    await writeCsvFile(path.join(outputDirectory, 'parliament/interests', fileName), {
      header: [
        ...IDENTITY_COLUMNS,
        ...[...SHARED_FIELD_NAMES, ...fieldNames].map((fieldName) => `Version 1 ${fieldName}`),
      ],
      rows: interests.map((interest) => createRow(interest, fieldNames)),
    });
  }
}
