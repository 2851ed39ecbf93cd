import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { filterTableRows } from '../../../common/nationalTable';
import { Avatar } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/theme';

function Candidate({ row, onPress }) {
  const details = [row.party, row.constituency, row.isPartYear && 'Part year'].filter(Boolean);
  return (
    <Touchable label={[row.name, ...details].join(', ')} onPress={onPress} style={styles.row}>
      <Avatar member={row} size={40} />
      <View style={styles.fill}>
        <Text variant="strong">{row.name}</Text>
        <Text variant="caption" tone="secondary">
          {details.join(' · ')}
        </Text>
      </View>
      <Icon name="add-circle-outline" size={24} tone="link" />
    </Touchable>
  );
}

function CandidateList({ table, excludedMemberIds, onSelect }) {
  const [searchText, setSearchText] = useState('');
  const rows = filterTableRows(table, { searchText }).filter(
    ({ memberId }) => !excludedMemberIds.includes(memberId),
  );
  return (
    <>
      <SearchField
        label="Name or constituency"
        value={searchText}
        onChangeText={setSearchText}
        style={styles.searchField}
      />
      <FlashList
        data={rows}
        keyExtractor={(row) => String(row.memberId)}
        renderItem={({ item }) => <Candidate row={item} onPress={() => onSelect(item.memberId)} />}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No MPs match"
            message={`Only MPs who sat in ${table.yearId} are listed.`}
          />
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </>
  );
}

/** Offers the members of `table`. The search text resets when the sheet closes. */
export function MemberPickerSheet({ isVisible, onClose, ...listProps }) {
  return (
    <Sheet hasOwnList title="Add an MP" isVisible={isVisible} onClose={onClose}>
      <CandidateList {...listProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  searchField: { marginHorizontal: spacing.page, marginBottom: spacing.xs },
  list: { paddingHorizontal: spacing.page },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
});
