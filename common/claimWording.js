import { formatPence } from './money.js';

const NO_DESCRIPTION = 'No description published';

/** IPSA appends a number such as "[200000000-12]" to some descriptions. */
const TRANSACTION_NUMBER_PATTERN = / ?\[\d{6,}-\d+\]$/;

/** The API's statuses, in sentence case. */
export const STATUS_LABELS = {
  Paid: 'Paid',
  'Part Paid': 'Part paid',
  'Not Paid': 'Not paid',
  Repaid: 'Repaid',
};

/**
 * "Electricity · Meter reading". IPSA's short label is omitted where the description repeats it,
 * and so is a trailing transaction number unless `isVerbatim`.
 */
export function formatClaimDescription({ shortDescription, description }, { isVerbatim } = {}) {
  const text = isVerbatim ? description : description?.replace(TRANSACTION_NUMBER_PATTERN, '');
  const isRepeated =
    shortDescription && text?.toLowerCase().startsWith(shortDescription.toLowerCase());
  return [!isRepeated && shortDescription, text].filter(Boolean).join(' · ') || NO_DESCRIPTION;
}

/** "Part paid · £480.00 claimed", "Repaid" or "Refund". Null for a claim that was simply paid. */
export function formatClaimStatus({ status, amountPence, claimedPence, notPaidPence }) {
  if (status === 'Paid') return amountPence < 0 ? 'Refund' : null;
  const label = STATUS_LABELS[status];
  return notPaidPence > 0 ? `${label} · ${formatPence(claimedPence)} claimed` : label;
}
