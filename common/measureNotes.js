import { SALARY_NOTE } from './wording.js';

/** One factual line per measure about why members' amounts differ. */
export const MEASURE_NOTES = {
  total: SALARY_NOTE,
  staffing: 'Staff pay and related costs, not the MP’s salary.',
  office: 'Includes office rent, which varies by area.',
  accommodation: 'London-area MPs and some others have no accommodation budget.',
  travel: 'Travel costs depend on distance from Westminster.',
  other: 'Includes the costs of closing an office after leaving.',
};
