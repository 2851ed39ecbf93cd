import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../../common/dates';
import { formatQuantity } from '../../../common/wording';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { RecordIntroduction } from '../../components/record/RecordIntroduction';
import { RecordScreen } from '../../components/record/RecordScreen';
import { ScreenList } from '../../components/ScreenList';
import { SkeletonBlocks } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useMemberInterests } from '../../hooks/useMemberInterests';
import { groupInterests } from './groupInterests';
import { InterestCard } from './InterestCard';

const REGISTER_CATEGORY_COUNT = 10;

const EMPTY_STATES = {
  former_member: {
    title: 'Not in the current register',
    message: 'The register lists sitting MPs only. Parliament keeps its earlier editions.',
  },
  not_loaded: {
    title: 'Register not loaded for this MP',
    message: 'Seat Ledger holds no edition that covers them. Try the official register.',
  },
  none_listed: {
    title: 'No entries in this edition',
    message:
      'The categories held here list nothing for this MP. The official register may be newer.',
  },
};

function describeCoverage(register) {
  const name = 'From the Register of Members’ Financial Interests';
  if (!register?.registerDate) return `${name}.`;
  // Subcategories such as 1.1 count towards their category.
  const categoryCount = new Set(register.loadedCategories.map(({ number }) => parseInt(number, 10)))
    .size;
  const edition = `${name} of ${formatDate(register.registerDate)}.`;
  return categoryCount < REGISTER_CATEGORY_COUNT
    ? `${edition} Covers ${categoryCount} of its ${REGISTER_CATEGORY_COUNT} categories.`
    : edition;
}

function CategoryHeading({ category, entryCount }) {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="heading">
        {category}
      </Text>
      <Text variant="caption" tone="secondary">
        {formatQuantity(entryCount, 'entry', 'entries')}
      </Text>
    </View>
  );
}

export function InterestsScreen({ memberId }) {
  const query = useMemberInterests(memberId);
  const register = query.data;
  const listItems = groupInterests(register?.items ?? []);
  // FlashList reuses a card for other entries, so the card cannot hold this state.
  const [expandedKeys, setExpandedKeys] = useState([]);

  function renderItem({ item }) {
    if (item.type === 'heading') {
      return <CategoryHeading category={item.category} entryCount={item.entryCount} />;
    }
    return (
      <InterestCard
        interest={item.interest}
        payments={item.payments}
        isExpanded={expandedKeys.includes(item.key)}
        onExpand={() => setExpandedKeys([...expandedKeys, item.key])}
      />
    );
  }

  return (
    <RecordScreen memberId={memberId} query={query}>
      <ScreenList
        data={listItems}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderItem}
        ListHeaderComponent={
          <RecordIntroduction
            title="Interests"
            description={describeCoverage(register)}
            sourceLabel="Official register"
            sourceUrl={register?.sourceUrl}
          />
        }
        ListEmptyComponent={
          <QueryState query={query} skeleton={<SkeletonBlocks heights={[28, 140, 96, 96, 96]} />}>
            {({ emptyReason }) => (
              <EmptyState icon="document-text-outline" {...EMPTY_STATES[emptyReason]} />
            )}
          </QueryState>
        }
        ListFooterComponent={
          listItems.length > 0 && (
            <Notice message="MPs are required to register these interests. An entry does not suggest wrongdoing." />
          )
        }
      />
    </RecordScreen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm, paddingBottom: 10 },
});
