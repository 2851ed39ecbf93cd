// Formatted without Intl, so Hermes, browsers and Node produce identical strings.

/** 1234567 → "1,234,567". */
export function formatCount(count) {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** 37734408 → "£377,344.08"; -248881 → "-£2,488.81". */
export function formatPence(amountPence) {
  const magnitude = Math.abs(amountPence);
  const pounds = formatCount(Math.floor(magnitude / 100));
  const pence = String(magnitude % 100).padStart(2, '0');
  return `${amountPence < 0 ? '-' : ''}£${pounds}.${pence}`;
}

/** Rounds half away from zero: 31491992 → "£314,920". A non-zero amount under £1 keeps its pence. */
export function formatWholePounds(amountPence) {
  const magnitude = Math.abs(amountPence);
  if (magnitude > 0 && magnitude < 100) return formatPence(amountPence);
  return `${amountPence < 0 ? '-' : ''}£${formatCount(Math.round(magnitude / 100))}`;
}

/** Chart labels: "£950", "£9.6k", "£377k", "£201.8m". */
export function formatCompactPounds(amountPence) {
  const pounds = Math.abs(amountPence) / 100;
  const sign = amountPence < 0 ? '-' : '';
  if (pounds >= 999_500) return `${sign}£${Math.round(pounds / 100_000) / 10}m`;
  if (pounds >= 10_000) return `${sign}£${Math.round(pounds / 1000)}k`;
  if (pounds >= 999.5) return `${sign}£${Math.round(pounds / 100) / 10}k`;
  return formatWholePounds(amountPence);
}

/** Returns `amountPence / totalPence`, or null where a zero or negative value makes it undefined. */
export function getShare(amountPence, totalPence) {
  return totalPence > 0 && amountPence >= 0 ? amountPence / totalPence : null;
}

/** 0.678 → "68%". A share never rounds to "0%" or "100%" unless it is exactly that. */
export function formatShare(share) {
  const percent = Math.round(share * 100);
  if (percent === 0 && share > 0) return '<1%';
  if (percent === 100 && share < 1) return '>99%';
  if (percent === 100 && share > 1) return '>100%';
  return `${percent}%`;
}
