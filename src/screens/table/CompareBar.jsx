import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MIN_COMPARED_MEMBER_COUNT } from '../../constants/comparison';
import { spacing } from '../../constants/theme';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles } from '../../hooks/useTheme';

const PROMPT = 'Tick two or three MPs';

/** The ticked `members`, below the list. Android's back button cancels the selection. */
export function CompareBar({ members, onRemove, onCompare, onCancel }) {
  const styles = useStyles();
  useAnnouncement(PROMPT);
  useAndroidBackButton(onCancel);

  return (
    <View style={styles.bar}>
      <IconButton label="Cancel comparison" icon="close" onPress={onCancel} />
      {members.length === 0 ? (
        <Text variant="label" maxFontSizeMultiplier={1.3} style={styles.members}>
          {PROMPT}
        </Text>
      ) : (
        <View style={styles.members}>
          {members.map((member) => (
            <Touchable
              key={member.memberId}
              label={`Untick ${member.name}`}
              onPress={() => onRemove(member)}
              style={styles.member}
            >
              <Avatar member={member} size={36} />
              <View style={styles.removeMark}>
                <Icon name="close-circle" size={16} tone="secondary" />
              </View>
            </Touchable>
          ))}
        </View>
      )}
      <Button
        label="Compare"
        isDisabled={members.length < MIN_COMPARED_MEMBER_COUNT}
        onPress={onCompare}
        style={styles.compareButton}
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
  compareButton: { paddingHorizontal: spacing.lg },
  members: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  member: { justifyContent: 'center' },
  removeMark: {
    position: 'absolute',
    top: 0,
    right: 3,
    borderRadius: 8,
    backgroundColor: colours.card,
  },
}));
