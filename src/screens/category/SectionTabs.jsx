import { ScrollView } from 'react-native';
import { Text } from '../../components/Text';
import { TAB_ROLE, Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

/** Underlined tabs for `labels`, an object of label by key. They scroll sideways in large text. */
export function SectionTabs({ labels, selectedKey, onSelect }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.tabs}
    >
      {Object.entries(labels).map(([key, label]) => (
        <Touchable
          key={key}
          role={TAB_ROLE}
          label={label}
          aria-selected={key === selectedKey}
          onPress={() => onSelect(key)}
          style={[styles.tab, key === selectedKey && styles.selectedTab]}
        >
          <Text variant="label" tone={key === selectedKey ? 'link' : 'secondary'}>
            {label}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colours) => ({
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs + 2,
    borderBottomWidth: 2,
    borderBottomColor: colours.border,
  },
  selectedTab: { borderBottomColor: colours.link },
}));
