import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MEASURE_LABELS } from '../../../common/categories';
import { MAX_CLAIM_COUNT } from '../../../common/graphic/draft';
import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { ClaimRow } from '../../components/claims/ClaimRow';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { ScreenList } from '../../components/ScreenList';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { spacing } from '../../constants/theme';
import { useClaims } from '../../hooks/useClaims';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { showLimitToast } from '../../stores/toastStore';

const SORT_LABELS = { newest: 'Newest', largest: 'Largest' };
const LIMIT_MESSAGE = `A graphic can show up to ${MAX_CLAIM_COUNT} claims. Remove one to add another.`;

function ClaimPicker({ profile, claims, onChange }) {
  const [searchText, setSearchText] = useState('');
  const [sort, setSort] = useState('newest');
  const [category, setCategory] = useState();
  const query = useClaims({
    memberId: profile.id,
    yearId: profile.yearId,
    searchText: useDebouncedValue(searchText),
    category,
    sort,
  });
  const isChosen = (claim) => claims.some(({ id }) => id === claim.id);
  const itemisedCategories = profile.categories.filter((total) => total.itemisedClaimCount > 0);

  function toggleClaim(claim) {
    if (isChosen(claim)) onChange({ claims: claims.filter(({ id }) => id !== claim.id) });
    else if (claims.length >= MAX_CLAIM_COUNT) showLimitToast(LIMIT_MESSAGE);
    else onChange({ claims: [...claims, claim] });
  }

  const filters = (
    <View style={styles.filters}>
      <SearchField label="Search claims" value={searchText} onChangeText={setSearchText} />
      <ChipRow>
        <Chip
          text={SORT_LABELS[sort]}
          label={`Sorted by ${SORT_LABELS[sort]}`}
          icon="swap-vertical"
          onPress={() => setSort(sort === 'newest' ? 'largest' : 'newest')}
        />
        {itemisedCategories.map(({ category: option }) => (
          <Chip
            key={option}
            role="checkbox"
            text={MEASURE_LABELS[option]}
            isSelected={option === category}
            onPress={() => setCategory(option === category ? undefined : option)}
          />
        ))}
      </ChipRow>
    </View>
  );

  return (
    <ScreenList
      pagedQuery={query}
      data={query.data?.items ?? []}
      extraData={claims}
      keyExtractor={(claim) => claim.id}
      renderItem={({ item }) => (
        <ClaimRow claim={item} isSelected={isChosen(item)} onPress={() => toggleClaim(item)} />
      )}
      ListHeaderComponent={filters}
      ListEmptyComponent={
        <QueryState query={query}>
          {() => (
            <EmptyState
              icon="search-outline"
              title="No matching claims"
              message="Try fewer words, or another category."
            />
          )}
        </QueryState>
      }
    />
  );
}

export function ClaimPickerSheet({ isVisible, onClose, ...pickerProps }) {
  return (
    <Sheet
      hasOwnList
      isVisible={isVisible}
      onClose={onClose}
      title="Choose claims"
      description={`${pickerProps.claims.length} of ${MAX_CLAIM_COUNT} chosen`}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <ClaimPicker {...pickerProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ filters: { gap: spacing.sm, paddingBottom: spacing.sm } });
