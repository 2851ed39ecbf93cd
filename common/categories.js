export const CATEGORIES = ['staffing', 'office', 'accommodation', 'travel', 'other'];

/** Every amount that is ranked: the annual total and each category. */
export const MEASURES = ['total', ...CATEGORIES];

export const MEASURE_LABELS = {
  total: 'Total',
  staffing: 'Staffing',
  office: 'Office',
  accommodation: 'Accommodation',
  travel: 'Travel',
  other: 'Other',
};
