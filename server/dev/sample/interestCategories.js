import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { formatPence } from '../../../common/money.js';
import { addDays } from './calendar.js';
import { formatCsvAmount, formatCsvDate } from './files.js';
import { generateOrganisationName, generatePlaceName } from './names.js';

/** Written to the address columns, which the importer must not store. */
export const SAMPLE_ADDRESS = '1 Example Street, Wexcombe';

function generateValuePence(random) {
  return random.integer(6, 100) * 5000;
}

function generateEmployment(random) {
  const JobTitle = random.pick(['Lecturer', 'Writer', 'Adviser']);
  const PayerName = generateOrganisationName(random);
  return {
    summary: `${JobTitle} - ${PayerName}`,
    fields: { JobTitle, PayerName, PayerPublicAddress: SAMPLE_ADDRESS },
  };
}

function generatePayment(random, registeredDate) {
  const receivedDate = addDays(registeredDate, -random.integer(1, 20));
  const valuePence = generateValuePence(random);
  const dateText = format(parseISO(receivedDate), 'dd MMMM yyyy');
  return {
    summary: `Payment received on ${dateText} - ${formatPence(valuePence)}`,
    fields: {
      ReceivedDate: formatCsvDate(receivedDate),
      PaymentType: 'Monetary',
      Value: formatCsvAmount(valuePence),
      HoursWorked: random.integer(1, 8).toFixed(2),
    },
  };
}

function createDonationGenerator(PaymentType, descriptions) {
  return (random, registeredDate) => {
    const DonorName = generateOrganisationName(random);
    const valuePence = generateValuePence(random);
    return {
      summary: `${DonorName} - ${formatPence(valuePence)}`,
      fields: {
        PaymentType,
        PaymentDescription: random.pick(descriptions),
        Value: formatCsvAmount(valuePence),
        ReceivedDate: formatCsvDate(addDays(registeredDate, -random.integer(1, 20))),
        DonorName,
        DonorPublicAddress: SAMPLE_ADDRESS,
      },
    };
  };
}

function generateVisit(random, registeredDate) {
  return {
    summary: `Visit to ${random.pick(['Canada', 'Ghana', 'Japan', 'Norway'])}`,
    fields: {
      Purpose: `Cross-party meetings on ${random.pick(['trade', 'flood defences', 'railways'])}`,
      StartDate: formatCsvDate(addDays(registeredDate, -20)),
      EndDate: formatCsvDate(addDays(registeredDate, -16)),
      'Name (.0.0)': generateOrganisationName(random),
      'PublicAddress (.0.2)': SAMPLE_ADDRESS,
      'PaymentType (.0.3)': 'In kind',
      'Value (.0.5)': formatCsvAmount(generateValuePence(random)),
    },
  };
}

/**
 * The register's categories. `generateEntry(random, registeredDate)` returns a `summary` and the
 * category's own `fields`, keyed by column name without the "Version 1 " prefix.
 */
export const INTEREST_CATEGORIES = {
  employment: {
    number: '1',
    name: 'Employment and earnings',
    weight: 2,
    generateEntry: generateEmployment,
  },
  payment: {
    number: '1.1',
    name: 'Employment and earnings - Ad hoc payments',
    weight: 0,
    generateEntry: generatePayment,
  },
  ongoing: { number: '1.2', name: 'Employment and earnings - Ongoing paid employment', weight: 0 },
  donation: {
    number: '2',
    name: 'Donations and other support (including loans) for activities as an MP',
    weight: 4,
    generateEntry: createDonationGenerator('Monetary', ['', 'Towards the cost of a researcher']),
  },
  gift: {
    number: '3',
    name: 'Gifts, benefits and hospitality from UK sources',
    weight: 4,
    generateEntry: createDonationGenerator('In kind', [
      'Two seats at the annual awards dinner',
      'Match tickets and lunch',
    ]),
  },
  visit: { number: '4', name: 'Visits outside the UK', weight: 2, generateEntry: generateVisit },
  property: {
    number: '6',
    name: 'Land and property (within or outside the UK)',
    weight: 1,
    generateEntry: (random) => ({ summary: `Property in ${generatePlaceName(random)}` }),
  },
  shareholding: {
    number: '7',
    name: 'Shareholdings',
    weight: 1,
    generateEntry: (random) => ({ summary: `Shares in ${generatePlaceName(random)} Holdings Ltd` }),
  },
  miscellaneous: {
    number: '8',
    name: 'Miscellaneous',
    weight: 4,
    generateEntry: (random) => ({
      summary: `Patron of ${generateOrganisationName(random)} (unpaid)`,
    }),
  },
};
