import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { TAB_ROLE, Touchable } from '../components/Touchable';
import { fonts, spacing } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';

/** The bar of both tab navigators. Each screen's options give its `title` and Ionicons `icon`. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();

  function openTab(route) {
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title = route.name, icon } = descriptors[route.key].options;
        const isSelected = index === state.index;
        const tone = isSelected ? 'link' : 'secondary';
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            label={title}
            aria-selected={isSelected}
            onPress={() => openTab(route)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={23} tone={tone} />
            <Text variant="caption" tone={tone} maxFontSizeMultiplier={1.15} style={styles.title}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colours.border,
    backgroundColor: colours.background,
  },
  tab: { flex: 1, alignItems: 'center', gap: 1, paddingTop: spacing.sm, paddingBottom: 6 },
  title: { fontFamily: fonts.medium, fontSize: 12 },
}));
