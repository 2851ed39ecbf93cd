import { createPersistedStore } from './createPersistedStore';

/** `selectedYearId` is null until the user picks a year, so the default follows new releases. */
export const useYearStore = createPersistedStore({ name: 'year', version: 1 }, (set) => ({
  selectedYearId: null,
  selectYear: (selectedYearId) => set({ selectedYearId }),
}));
