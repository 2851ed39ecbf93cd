import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useIsRestoring } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { useDraftStore } from '../stores/draftStore';
import { useExportStore } from '../stores/exportStore';
import { useRecentLookupStore } from '../stores/recentLookupStore';
import { useYearStore } from '../stores/yearStore';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Poppins_700Bold,
  ...Ionicons.font,
};
const PERSISTED_STORES = [useYearStore, useRecentLookupStore, useDraftStore, useExportStore];

/** True once fonts, saved responses and stored settings have loaded, or have failed to. */
export function useIsStartupComplete() {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isRestoringResponses = useIsRestoring();
  const [areStoresLoaded, setAreStoresLoaded] = useState(false);

  useEffect(() => {
    // `rehydrate` also resolves after a read error, which `onFinishHydration` never reports.
    Promise.all(PERSISTED_STORES.map((store) => store.persist.rehydrate())).then(() =>
      setAreStoresLoaded(true),
    );
  }, []);

  return (areFontsLoaded || Boolean(fontError)) && !isRestoringResponses && areStoresLoaded;
}
