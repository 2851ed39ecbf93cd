import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ExportPreview } from '../../components/graphic/ExportPreview';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SectionTitle } from '../../components/SectionTitle';
import { useExportSync } from '../../hooks/useExports';
import { useServices } from '../../services/ServicesContext';
import { useDraftStore } from '../../stores/draftStore';
import { useExportStore } from '../../stores/exportStore';
import { showToast } from '../../stores/toastStore';
import { DeleteExportSheet } from './DeleteExportSheet';
import { deleteUnusedFiles } from './deleteUnusedFiles';
import { DraftThumbnail } from './DraftThumbnail';
import { GraphicRow, THUMBNAIL_WIDTH } from './GraphicRow';
import { GraphicsListHeader } from './GraphicsListHeader';
import { NoGraphicsState } from './NoGraphicsState';

function toListItems({ title, type, values }) {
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

export function GraphicsScreen({ navigation }) {
  const { fileStorage } = useServices();
  const drafts = useDraftStore((state) => state.drafts);
  const storedExports = useExportStore((state) => state.exports);
  const syncQuery = useExportSync({ isEnabled: useIsFocused() });
  const [exportToDelete, setExportToDelete] = useState(null);
  const [selectedTitle, setSelectedTitle] = useState(null);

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
  const sections = [
    { title: 'Drafts', type: 'draft', values: drafts },
    { title: 'Exports', type: 'export', values: storedExports },
  ].filter(({ values }) => values.length > 0);
  const selectedSection = sections.find(({ title }) => title === selectedTitle);

  return (
    <Screen title="Graphics">
      <ScreenList
        data={(selectedSection ? [selectedSection] : sections).flatMap(toListItems)}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={({ item }) => rowRenderers[item.type](item.value)}
        ListHeaderComponent={
          <GraphicsListHeader
            syncQuery={syncQuery}
            sections={sections}
            selectedTitle={selectedTitle}
            onSelectTitle={setSelectedTitle}
          />
        }
        ListEmptyComponent={<NoGraphicsState />}
      />
      <DeleteExportSheet storedExport={exportToDelete} onClose={() => setExportToDelete(null)} />
    </Screen>
  );
}
