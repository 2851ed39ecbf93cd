import { StyleSheet, Switch, View } from 'react-native';
import { CONTEXT_NOTE } from '../../../common/wording';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

/** The whole row is the control, so the target is larger than the platform's switch. */
function SwitchRow({ label, description, isOn, isDisabled, onToggle }) {
  const { colours } = useTheme();
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={description}
      aria-checked={isOn}
      isDisabled={isDisabled}
      onPress={onToggle}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text>{label}</Text>
        <Text variant="caption" tone="secondary">
          {description}
        </Text>
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={isOn}
          disabled={isDisabled}
          trackColor={{ true: colours.action, false: colours.outline }}
          thumbColor={colours.onAction}
          activeThumbColor={colours.onAction}
        />
      </View>
    </Touchable>
  );
}

function describePortrait(profile, config) {
  if (!config.graphicPortraitsEnabled) return 'Not available in graphics at the moment';
  return profile.portraitUrl
    ? 'Credited to UK Parliament'
    : 'None published, so initials are shown';
}

export function DetailOptions({ draft: { details }, profile, config, onChange }) {
  const options = [
    {
      key: 'portrait',
      label: 'Portrait',
      description: describePortrait(profile, config),
      isDisabled: !config.graphicPortraitsEnabled,
    },
    { key: 'constituency', label: 'Constituency', description: profile.constituency },
    { key: 'party', label: 'Party', description: profile.party },
    { key: 'source', label: 'Source line', description: 'The address of this MP’s IPSA page' },
  ];

  return (
    <View>
      <SectionTitle title="Details" />
      {options.map(({ key, ...option }) => (
        <SwitchRow
          key={key}
          {...option}
          isOn={details[key] && !option.isDisabled}
          onToggle={() => onChange({ details: { ...details, [key]: !details[key] } })}
        />
      ))}
      <Text variant="caption" tone="secondary" style={styles.note}>
        Every graphic names its source and says “{CONTEXT_NOTE}”.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 6 },
  text: { flex: 1 },
  indicator: { pointerEvents: 'none' },
  note: { marginTop: spacing.xs },
});
