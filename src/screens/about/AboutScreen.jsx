import { useScrollToTop } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { RestorePurchasesButton } from '../../components/purchases/RestorePurchasesButton';
import { QueryState } from '../../components/QueryState';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { SkeletonBlocks } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useSources } from '../../hooks/useSources';
import { useTheme } from '../../hooks/useTheme';
import { DISCLAIMER, METHOD_SECTIONS, PRIVACY_SECTIONS } from './content';
import { DocumentLink } from './DocumentLink';
import { ListCard } from './ListCard';
import { SourceSections } from './SourceSections';

export function AboutScreen() {
  const { colours } = useTheme();
  const sourcesQuery = useSources();
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen title="About" query={sourcesQuery}>
      <ScreenScrollView ref={scrollViewRef}>
        <Card fill={colours.summary} style={styles.disclaimer}>
          <Text role="heading" variant="heading">
            Independent and unaffiliated
          </Text>
          {DISCLAIMER.map((paragraph) => (
            <Text key={paragraph} variant="small">
              {paragraph}
            </Text>
          ))}
        </Card>
        <ListCard>
          <DocumentLink
            icon="calculator-outline"
            title="How figures are worked out"
            sections={METHOD_SECTIONS}
          />
          <DocumentLink
            icon="lock-closed-outline"
            title="Privacy policy"
            sections={PRIVACY_SECTIONS}
          />
        </ListCard>

        <SectionTitle title="Purchases" />
        <Text variant="small" tone="secondary">
          Reading is free. If you bought exports on another phone or before reinstalling, restore
          the ones you have left.
        </Text>
        <RestorePurchasesButton />

        <SectionTitle title="Official sources" />
        <QueryState query={sourcesQuery} skeleton={<SkeletonBlocks heights={[320, 200]} />}>
          {({ items }) => <SourceSections sources={items} />}
        </QueryState>

        <Text variant="captionStrong" tone="secondary" align="center" style={styles.version}>
          Seat Ledger · Version {Constants.expoConfig.version}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  disclaimer: { padding: spacing.lg },
  version: { marginTop: spacing.md },
});
