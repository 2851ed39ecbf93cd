import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useYear } from '../../hooks/useYears';
import { QueryState } from '../QueryState';
import { ScreenList } from '../ScreenList';
import { ClaimRow } from './ClaimRow';
import { SourceNotice } from './SourceNotice';

const NO_CLAIMS = [];

/**
 * A screen body: `header`, the paged claims of `query` and the source. A null `query` leaves the
 * rows out without remounting `header`. `emptyState` is shown for a loaded list without rows.
 */
export function ClaimList({ query, header, emptyState, failures, hasMemberNames, ref }) {
  const navigation = useNavigation();
  const { year } = useYear();
  const claims = query?.data?.items ?? NO_CLAIMS;
  const isComplete = !query || (claims.length > 0 && !query.hasNextPage);

  return (
    <ScreenList
      ref={ref}
      pagedQuery={query}
      data={claims}
      keyExtractor={(claim) => claim.id}
      renderItem={({ item: claim }) => (
        <ClaimRow
          claim={claim}
          hasMemberName={hasMemberNames}
          onPress={() => navigation.push('Claim', { claimId: claim.id })}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        query && (
          <View style={styles.section}>
            <QueryState query={query} failures={failures}>
              {() => emptyState}
            </QueryState>
          </View>
        )
      }
      ListFooterComponent={
        isComplete && <SourceNotice releaseDate={year?.releaseDate} style={styles.section} />
      }
    />
  );
}

const styles = StyleSheet.create({ section: { marginTop: spacing.md } });
