import { StyleSheet, View } from 'react-native';
import { formatQuantity } from '../../../common/wording';
import { ActionBar } from '../../components/graphic/ActionBar';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { describeExportFailure } from './failureMessages';

const BUTTON_VARIANTS = { png: 'primary', pdf: 'secondary' };

function getBlockingReason({ isOnline, config }) {
  if (!isOnline) return 'Needs a connection';
  return config.purchasesEnabled ? null : 'Exports temporarily unavailable';
}

function formatBalance(credits) {
  if (credits === undefined) return 'Previews are free';
  return `${formatQuantity(credits, 'export')} left · previews are free`;
}

export function ExportBar({
  exportFlow: { pendingFormat, error, dismissError },
  config,
  onExport,
}) {
  const credits = useEntitlement().data?.credits;
  const blockingReason = getBlockingReason({ isOnline: useIsOnline(), config });
  const buttons = Object.entries(BUTTON_VARIANTS).map(([format, variant]) => ({
    label: `Export ${format.toUpperCase()}`,
    variant,
    isBusy: pendingFormat === format,
    isDisabled: pendingFormat ? pendingFormat !== format : Boolean(blockingReason),
    onPress: () => onExport(format),
  }));

  return (
    <ActionBar buttons={buttons}>
      {error && (
        <View>
          <Notice
            variant="error"
            title="Export failed"
            message={describeExportFailure(error)}
            style={styles.notice}
          />
          <IconButton
            label="Dismiss"
            icon="close"
            size={18}
            tone="secondary"
            onPress={dismissError}
            style={styles.dismissButton}
          />
        </View>
      )}
      <Text
        role="status"
        variant={blockingReason ? 'captionStrong' : 'caption'}
        tone={blockingReason ? 'text' : 'secondary'}
        align="center"
      >
        {blockingReason ?? formatBalance(credits)}
      </Text>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  notice: { paddingRight: spacing.xl },
  dismissButton: { position: 'absolute', top: 0, right: 0 },
});
