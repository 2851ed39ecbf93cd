import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import { useMemberProfile } from '../../hooks/useMemberProfile';

function MemberLink({ memberId, member, detail, onRemove }) {
  const navigation = useNavigation();
  const name = member?.name ?? 'This MP';
  return (
    <View style={styles.row}>
      <Touchable
        label={`${name}, ${detail}`}
        onPress={() => navigation.push('Member', { memberId })}
        style={[styles.row, styles.fill]}
      >
        {member && <Avatar member={member} />}
        <View style={styles.fill}>
          <Text variant="strong">{name}</Text>
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        </View>
      </Touchable>
      {onRemove && (
        <IconButton
          label={`Remove ${name}`}
          icon="close"
          size={20}
          tone="secondary"
          onPress={onRemove}
          style={styles.removeButton}
        />
      )}
    </View>
  );
}

/** After a change of year a member can be missing from the table; the profile still names them. */
function NonMemberLink(props) {
  const profile = useMemberProfile(props.memberId).data;
  return <MemberLink member={profile} detail="Not a member in this year" {...props} />;
}

/** One side of the comparison. `row` is the member's table row, if they sat in the year. */
export function ComparedMember({ row, ...props }) {
  if (!row) return <NonMemberLink {...props} />;
  return <MemberLink member={row} detail={`${row.party} · ${row.constituency}`} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  removeButton: { marginHorizontal: -spacing.md },
});
