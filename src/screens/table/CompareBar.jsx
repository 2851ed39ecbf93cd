import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { MIN_COMPARED_MEMBER_COUNT } from '../../constants/comparison';
import { spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles } from '../../hooks/useTheme';

const PROMPT = 'Tick two or three MPs';

/** The ticked `members`, below the list. Android's back button cancels the selection. */
export function CompareBar({ members, onCompare, onCancel }) {
  const styles = useStyles();
  useAnnouncement(PROMPT);
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onCancel();
        return true;
      });
      return () => subscription.remove();
    }, [onCancel]),
  );

  return (
    <View style={styles.bar}>
      <IconButton label="Cancel comparison" icon="close" onPress={onCancel} />
      {members.length === 0 ? (
        <Text variant="label" maxFontSizeMultiplier={1.3} style={styles.members}>
          {PROMPT}
        </Text>
      ) : (
        <View
          accessible
          role="img"
          aria-label={`Selected: ${members.map(({ name }) => name).join(', ')}`}
          style={styles.members}
        >
          {members.map((member) => (
            <Avatar key={member.memberId} member={member} size={36} />
          ))}
        </View>
      )}
      <Button
        label="Compare"
        isDisabled={members.length < MIN_COMPARED_MEMBER_COUNT}
        onPress={onCompare}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.page,
    borderTopWidth: 1,
    borderTopColor: colours.border,
    backgroundColor: colours.card,
  },
  members: { flex: 1, flexDirection: 'row', gap: spacing.xs },
}));
