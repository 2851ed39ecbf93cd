import { useRef, useState } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SampleDataLabel } from '../../components/SampleDataLabel';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { YearButton } from '../../components/YearButton';
import { radii, spacing } from '../../constants/theme';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { createThemedStyles } from '../../hooks/useTheme';
import { useRecentLookupStore } from '../../stores/recentLookupStore';
import { ExploreShortcuts } from './ExploreShortcuts';
import { NameResults } from './NameResults';
import { PostcodeForm } from './PostcodeForm';
import { RecentLookups } from './RecentLookups';

const MIN_FULL_PLACEHOLDER_WIDTH = 350;

export function FindScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const lookups = useRecentLookupStore((state) => state.lookups);
  const nameInputRef = useRef(null);
  const [nameText, setNameText] = useState('');
  // A name search hides the postcode panel, which leaves room for results above the keyboard.
  const [isSearchingByName, setIsSearchingByName] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const idlePlaceholder =
    width / fontScale < MIN_FULL_PLACEHOLDER_WIDTH
      ? 'Or search by name'
      : 'Or search by name or constituency';

  function cancelNameSearch() {
    Keyboard.dismiss();
    setNameText('');
    setIsSearchingByName(false);
  }

  useAndroidBackButton(cancelNameSearch, { isEnabled: isSearchingByName });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.brand, { paddingTop: insets.top }]}>
        <SampleDataLabel />
        <View style={styles.brandRow}>
          <Text variant="heading" tone="onBrand" maxFontSizeMultiplier={1.3} style={styles.fill}>
            Seat Ledger
          </Text>
          <YearButton style={styles.yearButton} />
        </View>
      </View>
      <ScrollView bounces={false} keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
        <View style={[styles.brand, styles.postcodePanel, isSearchingByName && styles.hidden]}>
          <Text role="heading" variant="title" tone="onBrand" style={styles.headline}>
            What does your MP’s work cost?
          </Text>
          <Text variant="small" tone="onBrand">
            Published staffing and business costs, votes and interests.
          </Text>
          <PostcodeForm onSearchByName={() => nameInputRef.current.focus()} />
        </View>
        <View style={styles.content}>
          <View style={styles.searchRow}>
            <SearchField
              ref={nameInputRef}
              label="Search by name or constituency"
              placeholder={isSearchingByName ? 'Name or constituency' : idlePlaceholder}
              value={nameText}
              onChangeText={setNameText}
              onFocus={() => setIsSearchingByName(true)}
              style={styles.fill}
            />
            {isSearchingByName && (
              <Button variant="text" label="Cancel" onPress={cancelNameSearch} />
            )}
          </View>
          {isSearchingByName ? (
            <NameResults text={nameText} />
          ) : (
            <>
              {lookups.length > 0 ? <RecentLookups lookups={lookups} /> : <ExploreShortcuts />}
              <Notice message="Independent and unaffiliated. Figures include staff pay and should be read in context." />
            </>
          )}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.background },
  fill: { flex: 1 },
  hidden: { display: 'none' },
  brand: { paddingHorizontal: spacing.page, backgroundColor: colours.brand },
  brandRow: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  yearButton: { backgroundColor: colours.card },
  postcodePanel: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.page,
    borderBottomLeftRadius: radii.pill,
    borderBottomRightRadius: radii.pill,
  },
  headline: { fontSize: 28, lineHeight: 36 },
  content: { gap: spacing.md, padding: spacing.page, paddingTop: spacing.lg },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
