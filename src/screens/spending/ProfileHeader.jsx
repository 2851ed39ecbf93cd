import { StyleSheet, View } from 'react-native';
import { formatService } from '../../../common/wording';
import { Avatar } from '../../components/Avatar';
import { PartyDot } from '../../components/PartyDot';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';

const LONG_NAME_LENGTH = 24;

export function ProfileHeader({ profile }) {
  const isLongName = profile.name.length > LONG_NAME_LENGTH;
  return (
    <View style={styles.header}>
      <Avatar member={profile} size={78} />
      <View style={styles.details}>
        <Text role="heading" variant={isLongName ? 'heading' : 'subtitle'}>
          {profile.name}
        </Text>
        <Text variant="label">{profile.constituency}</Text>
        <View style={styles.party}>
          <PartyDot colour={profile.partyColour} />
          <Text variant="caption" tone="secondary" style={styles.details}>
            {profile.party}
          </Text>
        </View>
        <Text variant="caption" tone="secondary">
          {formatService(profile.servicePeriods)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: 14, marginBottom: spacing.xs },
  details: { flex: 1 },
  party: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
