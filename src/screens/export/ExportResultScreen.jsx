import { setStringAsync } from 'expo-clipboard';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatQuantity } from '../../../common/wording';
import { Button } from '../../components/Button';
import { ActionBar } from '../../components/graphic/ActionBar';
import { ExportPreview } from '../../components/graphic/ExportPreview';
import { GRAPHIC_ASPECT_RATIO } from '../../components/graphic/GraphicFrame';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useExportFile } from '../../hooks/useExports';
import { useExportStore } from '../../stores/exportStore';
import { showToast } from '../../stores/toastStore';
import { DownloadFailure } from './DownloadFailure';
import { getExportFileName } from './getExportFileName';
import { useFileActions } from './useFileActions';

const FORMAT_DESCRIPTIONS = {
  png: 'PNG · 2160 × 2700 pixels',
  pdf: 'PDF · one page with selectable text',
};

/** The share of the window's height that the preview may take. */
const MAX_PREVIEW_HEIGHT_RATIO = 0.52;

function ChargeSummary({ wasCharged }) {
  const credits = useEntitlement().data?.credits;
  const charge = wasCharged ? '1 credit used' : 'Free repeat, no credit used';
  return (
    <Text role="status" variant="caption" tone="secondary" align="center">
      {credits === undefined ? charge : `${charge} · ${formatQuantity(credits, 'export')} left`}
    </Text>
  );
}

/** Route params: `exportId`, and straight after an export `isNew` and `wasCharged`. */
export function ExportResultScreen({ route }) {
  const { exportId, isNew, wasCharged } = route.params;
  const window = useWindowDimensions();
  const storedExport = useExportStore(({ exports }) => exports.find(({ id }) => id === exportId));
  const fileQuery = useExportFile(storedExport);
  const { shareFile, saveFile } = useFileActions(
    { fileName: getExportFileName(storedExport), uri: fileQuery.data },
    { shouldAutoShare: isNew },
  );
  const previewWidth = Math.min(
    window.width - 2 * spacing.page,
    window.height * MAX_PREVIEW_HEIGHT_RATIO * GRAPHIC_ASPECT_RATIO,
  );
  const isDisabled = !fileQuery.data;
  const buttons = [
    { label: 'Share', icon: 'share-outline', onPress: shareFile, isDisabled },
    {
      label: 'Save',
      icon: 'download-outline',
      variant: 'secondary',
      onPress: saveFile,
      isDisabled,
    },
  ];

  async function copyAltText() {
    await setStringAsync(storedExport.altText);
    showToast('Alt text copied.');
  }

  return (
    <Screen title={isNew ? 'Export ready' : storedExport.memberName} hasBackButton>
      <ScreenScrollView contentContainerStyle={styles.content}>
        {fileQuery.isError && <DownloadFailure storedExport={storedExport} fileQuery={fileQuery} />}
        <View style={styles.preview}>
          <ExportPreview storedExport={storedExport} width={previewWidth} />
          <Text variant="caption" tone="secondary" align="center">
            {fileQuery.isPending ? 'Downloading…' : FORMAT_DESCRIPTIONS[storedExport.format]}
          </Text>
        </View>
        <SectionTitle
          title="Alt text"
          action={
            <Button
              variant="text"
              icon="copy-outline"
              label="Copy alt text"
              onPress={copyAltText}
            />
          }
        />
        <Text selectable variant="small" tone="secondary">
          {storedExport.altText}
        </Text>
      </ScreenScrollView>
      <ActionBar buttons={buttons}>{isNew && <ChargeSummary wasCharged={wasCharged} />}</ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingBottom: spacing.lg },
  preview: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.xs },
});
