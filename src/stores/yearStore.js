import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** `selectedYearId` is null until the user picks a year, so the default follows new releases. */
export const useYearStore = create(
  persist(
    (set) => ({
      selectedYearId: null,
      selectYear: (selectedYearId) => set({ selectedYearId }),
    }),
    { name: 'year', version: 1, storage: createJSONStorage(() => AsyncStorage) },
  ),
);
