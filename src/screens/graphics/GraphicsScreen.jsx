import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { formatQuantity } from '../../../common/wording';
import { isConnectionError } from '../../api/errors';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ExportPreview } from '../../components/graphic/ExportPreview';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SectionTitle } from '../../components/SectionTitle';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useExportSync } from '../../hooks/useExports';
import { useServices } from '../../services/ServicesContext';
import { useDraftStore } from '../../stores/draftStore';
import { useExportStore } from '../../stores/exportStore';
import { showToast } from '../../stores/toastStore';
import { DeleteExportSheet } from './DeleteExportSheet';
import { deleteUnusedFiles } from './deleteUnusedFiles';
import { DraftThumbnail } from './DraftThumbnail';
import { GraphicRow, THUMBNAIL_WIDTH } from './GraphicRow';
import { NoGraphicsState } from './NoGraphicsState';

function createSection(title, type, values) {
  if (values.length === 0) return [];
  return [
    { type: 'title', key: title, value: title },
    ...values.map((value) => ({ type, key: value.id, value })),
  ];
}

function deleteDraftWithUndo(draft) {
  const { deleteDraft, restoreDraft } = useDraftStore.getState();
  deleteDraft(draft.id);
  showToast('Draft deleted.', { label: 'Undo', onPress: () => restoreDraft(draft) });
}

function SyncFailure({ syncQuery: { isPaused, error, refetch } }) {
  if (!isPaused && !error) return null;
  const isOffline = isPaused || isConnectionError(error);
  return (
    <Notice
      icon={isOffline ? 'cloud-offline-outline' : undefined}
      message={
        isOffline
          ? 'You’re offline. Showing what is saved on this phone.'
          : 'We couldn’t check for recent exports. Showing what is saved on this phone.'
      }
    >
      {!isOffline && <Button variant="text" label="Retry" onPress={() => refetch()} />}
    </Notice>
  );
}

export function GraphicsScreen({ navigation }) {
  const { fileStorage } = useServices();
  const drafts = useDraftStore((state) => state.drafts);
  const storedExports = useExportStore((state) => state.exports);
  const credits = useEntitlement().data?.credits;
  const syncQuery = useExportSync({ isEnabled: useIsFocused() });
  const [exportToDelete, setExportToDelete] = useState(null);

  useEffect(() => {
    // Runs once per launch, before any Undo can be pending. A failure only leaves files behind.
    deleteUnusedFiles(fileStorage).catch(() => {});
  }, [fileStorage]);

  const rowRenderers = {
    title: (title) => <SectionTitle title={title} />,
    draft: (draft) => (
      <GraphicRow
        graphic={draft}
        kind="Draft"
        timestamp={draft.updatedAt}
        thumbnail={<DraftThumbnail draft={draft} />}
        onOpen={() =>
          navigation.navigate('Builder', {
            draftId: draft.id,
            memberId: draft.memberId,
            yearId: draft.yearId,
          })
        }
        onDelete={() => deleteDraftWithUndo(draft)}
      />
    ),
    export: (storedExport) => (
      <GraphicRow
        graphic={storedExport}
        kind={storedExport.format.toUpperCase()}
        timestamp={storedExport.createdAt}
        thumbnail={<ExportPreview storedExport={storedExport} width={THUMBNAIL_WIDTH} />}
        onOpen={() => navigation.navigate('ExportResult', { exportId: storedExport.id })}
        onDelete={() => setExportToDelete(storedExport)}
      />
    ),
  };
  const balance = credits > 0 && (
    <Badge text={`${formatQuantity(credits, 'export')} left`} style={{ alignSelf: 'center' }} />
  );

  return (
    <Screen title="Graphics" action={balance}>
      <ScreenList
        data={[
          ...createSection('Drafts', 'draft', drafts),
          ...createSection('Exports', 'export', storedExports),
        ]}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={({ item }) => rowRenderers[item.type](item.value)}
        ListHeaderComponent={<SyncFailure syncQuery={syncQuery} />}
        ListEmptyComponent={<NoGraphicsState />}
      />
      <DeleteExportSheet storedExport={exportToDelete} onClose={() => setExportToDelete(null)} />
    </Screen>
  );
}
