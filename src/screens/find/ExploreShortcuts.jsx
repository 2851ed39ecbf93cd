import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

const SHORTCUTS = [
  {
    routeName: 'Table',
    icon: 'list-outline',
    paletteKey: 'staffing',
    title: 'Browse every MP',
    description: 'Sort and compare their costs',
  },
  {
    routeName: 'Claims',
    icon: 'receipt-outline',
    paletteKey: 'office',
    title: 'Look through claims',
    description: 'Find itemised costs by word',
  },
];

/** Other ways in, shown until there is a recent lookup. */
export function ExploreShortcuts() {
  const navigation = useNavigation();
  const { colours } = useTheme();
  return (
    <>
      <SectionTitle title="No postcode to hand?" />
      <View style={styles.row}>
        {SHORTCUTS.map(({ routeName, icon, paletteKey, title, description }) => (
          <Card
            key={routeName}
            label={title}
            fill={colours.measures[paletteKey].fill}
            onPress={() => navigation.navigate(routeName)}
            style={styles.card}
          >
            <Icon name={icon} size={24} colour={colours.measures[paletteKey].bar} />
            <Text variant="label">{title}</Text>
            <Text variant="caption" tone="secondary">
              {description}
            </Text>
          </Card>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: { flexGrow: 1, flexBasis: 130, gap: spacing.xs },
});
