import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { normaliseDraft } from '../../../common/graphic/draft';
import { Button } from '../../components/Button';
import { PurchaseSheet } from '../../components/purchases/PurchaseSheet';
import { ScreenScrollView } from '../../components/Screen';
import { spacing } from '../../constants/theme';
import { useDraftGraphic } from '../../hooks/useDraftGraphic';
import { showToast } from '../../stores/toastStore';
import { CategoryOptions } from './CategoryOptions';
import { ClaimOptions, WithdrawnClaimsNotice } from './ClaimOptions';
import { ClaimPickerSheet } from './ClaimPickerSheet';
import { DetailOptions } from './DetailOptions';
import { ExportBar } from './ExportBar';
import { LayoutOptions } from './LayoutOptions';
import { LogoOptions } from './LogoOptions';
import { PreviewPane } from './PreviewPane';
import { ThemeOptions } from './ThemeOptions';
import { useExportFlow } from './useExportFlow';

/** The preview stays in view above the scrolling options. `onChange(changes)` saves the draft. */
export function DraftEditor({ draft, profile, config, onChange, onStartNewDraft }) {
  const { graphic, claims, withdrawnClaims, logo } = useDraftGraphic({ draft, profile, config });
  const exportFlow = useExportFlow();
  const [isPickingClaims, setIsPickingClaims] = useState(false);
  const isClaimList = draft.layout === 'claim_list';
  const hasClaims = profile.itemisedClaimCount > 0;

  function selectLayout(layout) {
    onChange({ layout });
    if (layout === 'claim_list' && hasClaims && claims.length === 0) setIsPickingClaims(true);
  }

  function exportDraft(format) {
    if (isClaimList && claims.length === 0) {
      showToast(hasClaims ? 'Choose at least one claim first.' : 'Choose another layout first.');
      setIsPickingClaims(hasClaims);
      return;
    }
    // Saves a draft that still has the default options.
    onChange({});
    exportFlow.startExport({
      draft: normaliseDraft({ ...draft, claimIds: claims.map(({ id }) => id) }),
      logoPath: logo?.path,
      format,
      graphic,
    });
  }

  return (
    <>
      <View style={styles.body}>
        <PreviewPane graphic={graphic} />
        <ScreenScrollView style={styles.body} contentContainerStyle={styles.options}>
          {isClaimList && withdrawnClaims.length > 0 && (
            <WithdrawnClaimsNotice
              claims={withdrawnClaims}
              onDismiss={() => onChange({ claims })}
            />
          )}
          <LayoutOptions layout={draft.layout} onSelect={selectLayout} />
          {isClaimList && (
            <ClaimOptions
              profile={profile}
              claims={claims}
              graphic={graphic}
              onChange={onChange}
              onOpenPicker={() => setIsPickingClaims(true)}
            />
          )}
          <ThemeOptions theme={draft.theme} onChange={onChange} />
          {!isClaimList && <CategoryOptions categories={draft.categories} onChange={onChange} />}
          <DetailOptions draft={draft} profile={profile} config={config} onChange={onChange} />
          <LogoOptions logo={logo} theme={draft.theme} onChange={onChange} />
          {onStartNewDraft && (
            <Button variant="text" icon="add" label="Start a new draft" onPress={onStartNewDraft} />
          )}
        </ScreenScrollView>
      </View>
      <ExportBar exportFlow={exportFlow} config={config} onExport={exportDraft} />
      <ClaimPickerSheet
        isVisible={isPickingClaims}
        profile={profile}
        claims={claims}
        onChange={onChange}
        onClose={() => setIsPickingClaims(false)}
      />
      <PurchaseSheet
        isVisible={exportFlow.needsCredits}
        onClose={exportFlow.dismissError}
        onCredited={exportFlow.repeatExport}
      />
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  options: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
