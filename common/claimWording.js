import { formatPence } from './money.js';

const NO_DESCRIPTION = 'No description published';

/** The API's statuses, in sentence case. */
export const STATUS_LABELS = {
  Paid: 'Paid',
  'Part Paid': 'Part paid',
  'Not Paid': 'Not paid',
  Repaid: 'Repaid',
};

/** "Electricity · Meter reading". IPSA's short label is omitted where the description repeats it. */
export function formatClaimDescription({ shortDescription, description }) {
  const isRepeated =
    shortDescription && description?.toLowerCase().startsWith(shortDescription.toLowerCase());
  return (
    [!isRepeated && shortDescription, description].filter(Boolean).join(' · ') || NO_DESCRIPTION
  );
}

/** "Part paid · £480.00 claimed", "Repaid" or "Refund". Null for a claim that was simply paid. */
export function formatClaimStatus({ status, amountPence, claimedPence, notPaidPence }) {
  if (status === 'Paid') return amountPence < 0 ? 'Refund' : null;
  const label = STATUS_LABELS[status];
  return notPaidPence > 0 ? `${label} · ${formatPence(claimedPence)} claimed` : label;
}
