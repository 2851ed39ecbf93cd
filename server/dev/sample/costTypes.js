const OFFICE = 'Office Costs';
const ACCOMMODATION = 'Accommodation';

function defineCostType(category, costType, weight, [minimumPounds, maximumPounds], descriptions) {
  return { category, costType, weight, minimumPounds, maximumPounds, descriptions };
}

/** IPSA's categories and cost types for itemised claims, with invented descriptions. */
// prettier-ignore
export const ITEMISED_COST_TYPES = [
  defineCostType(OFFICE, 'Stationery & printing', 20, [4, 260], ['Printer toner', 'Copier paper and envelopes', 'Notebooks and pens', 'Surgery posters']),
  defineCostType(OFFICE, 'Utilities', 10, [30, 420], ['Office electricity', 'Office gas bill', 'Office water rates']),
  defineCostType(OFFICE, 'Advertising and contact cards', 8, [40, 900], ['Surgery notice in the local paper', 'Contact cards', 'Roller banner for surgeries']),
  defineCostType(OFFICE, 'Landline phone & internet - rental & usage', 8, [30, 160], ['Office broadband', 'Phone lines for casework']),
  defineCostType(OFFICE, 'Venue hire, meetings & surgeries', 8, [15, 240], ['Village hall for advice surgery', 'Library room for a public meeting', 'Community centre hire']),
  defineCostType(OFFICE, 'Cleaning services', 7, [25, 190], ['Weekly office clean', 'Window cleaning']),
  defineCostType(OFFICE, 'Equipment - purchase', 7, [20, 1300], ['Laptop for a caseworker', 'Desk chair', 'Monitor and cables', 'Shredder']),
  defineCostType(OFFICE, 'Software & applications', 6, [10, 850], ['Casework software licence', 'Video call subscription']),
  defineCostType(OFFICE, 'Newspapers, journals, magazines', 4, [5, 60], ['Local newspaper subscription']),
  defineCostType(OFFICE, 'Postage & couriers', 3, [3, 140], ['Stamps', 'Recorded delivery of casework papers']),
  defineCostType(OFFICE, 'Website hosting and design', 2, [15, 600], ['Website hosting', 'Domain renewal']),
  defineCostType(ACCOMMODATION, 'Utilities', 6, [25, 240], ['Electricity for London flat', 'Water bill for London flat']),
  defineCostType(ACCOMMODATION, 'Council tax', 4, [90, 260], ['Monthly council tax']),
  defineCostType(ACCOMMODATION, 'Hotel - London', 3, [150, 690], ['Hotel during a sitting week', 'Hotel after a late vote']),
  defineCostType('Staffing', 'Bought-in services', 2, [200, 2600], ['Research support', 'Temporary casework cover']),
  defineCostType('Staffing', 'Training - staff', 2, [80, 700], ['First aid course', 'Casework training day']),
  defineCostType('Miscellaneous', 'Removals', 1, [150, 800], ['Moving the constituency office']),
];

/** Aggregate rows, each a `share` of the member's annual spend under `spendCategory`. */
export const AGGREGATE_COST_TYPES = [
  { category: 'Staffing', costType: 'Payroll', spendCategory: 'staffing', share: 0.97 },
  { category: ACCOMMODATION, costType: 'Rent', spendCategory: 'accommodation', share: 0.85 },
  { category: 'MP Travel', costType: 'Rail', spendCategory: 'travel', share: 0.78 },
  { category: 'Staff Travel', costType: 'Mileage - car', spendCategory: 'travel', share: 0.22 },
];
