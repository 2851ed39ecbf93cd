import { useLayoutEffect } from 'react';
import { useYear, useYears } from '../hooks/useYears';
import { showToast } from '../stores/toastStore';

/**
 * Wraps a screen. It makes the `year` parameter of its route the global year, before the first
 * frame, and then clears the parameter.
 */
export function LinkedYearLayout({ route, navigation, children }) {
  const linkedYearId = route.params?.year;
  const { data, isFetching } = useYears();
  const { yearId, selectYear } = useYear();

  useLayoutEffect(() => {
    if (!linkedYearId || !data) return;
    const isAvailable = data.items.some(({ id }) => id === linkedYearId);
    // A saved year list can predate the linked year, so its refresh decides.
    if (!isAvailable && isFetching) return;

    if (isAvailable) selectYear(linkedYearId);
    else showToast(`The year in that link isn’t available. Showing ${yearId}.`);
    navigation.setParams({ year: undefined });
  }, [linkedYearId, data, isFetching, yearId, selectYear, navigation]);

  return children;
}
