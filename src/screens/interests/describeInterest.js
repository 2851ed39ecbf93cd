import { formatDate } from '../../../common/dates';
import { formatPence } from '../../../common/money';

const PERIOD_PHRASES = {
  Weekly: 'a week',
  Monthly: 'a month',
  Quarterly: 'a quarter',
  Yearly: 'a year',
};

/** "£1,200.00 a month". A period that the register adds later appears in its own words. */
function appendPeriod(quantity, period) {
  return period ? `${quantity} ${PERIOD_PHRASES[period] ?? `(${period})`}` : quantity;
}

function describeValue({ valuePence, paymentRegularity, summary }) {
  if (valuePence === null) return null;
  const amount = formatPence(valuePence);
  if (!paymentRegularity && summary.includes(amount)) return null;
  return appendPeriod(amount, paymentRegularity);
}

function describeHours({ hoursWorked, hoursPeriod }) {
  if (!hoursWorked) return null;
  return appendPeriod(`${hoursWorked} ${hoursWorked === 1 ? 'hour' : 'hours'}`, hoursPeriod);
}

/** The register writes "Donor - £350.00", where the hyphen reads as a minus sign. */
export function formatSummary(summary) {
  return summary.replace(/ - £/g, ' · £');
}

/** The terms that the summary does not state, such as "£1,200.00 a month · 6 hours a month". */
export function describeTerms(interest) {
  const { payerName, summary, paymentType, isPaymentDonated } = interest;
  return [
    payerName && !summary.includes(payerName) && `From ${payerName}`,
    describeValue(interest),
    paymentType === 'In kind' && 'In kind',
    describeHours(interest),
    isPaymentDonated && 'Donated',
  ]
    .filter(Boolean)
    .join(' · ');
}

/** "Registered 7 Dec 2026", with the other dates that the entry has. */
export function describeDates({ registeredDate, isPublishedDate, updatedDate, endDate }) {
  return [
    [isPublishedDate ? 'Published' : 'Registered', registeredDate],
    ['Updated', updatedDate],
    ['End date', endDate],
  ]
    .filter(([, date]) => date)
    .map(([label, date]) => `${label} ${formatDate(date)}`)
    .join(' · ');
}
