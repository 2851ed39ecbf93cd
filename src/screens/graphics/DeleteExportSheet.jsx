import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useDeleteExport } from '../../hooks/useExports';

/** Asks first, because an export was paid for. The sheet is visible while `storedExport` is set. */
export function DeleteExportSheet({ storedExport, onClose }) {
  const deleteExport = useDeleteExport();

  function confirmDeletion() {
    onClose();
    // A second tap can arrive while the sheet slides away.
    if (storedExport) deleteExport(storedExport);
  }

  return (
    <Sheet
      title="Delete this export?"
      description="It will be removed from this app, and making it again may use a credit. Copies you saved or shared stay where they are."
      isVisible={storedExport !== null}
      onClose={onClose}
    >
      <Button
        variant="destructive"
        label="Delete export"
        icon="trash-outline"
        onPress={confirmDeletion}
      />
      <Button variant="text" label="Keep it" onPress={onClose} />
    </Sheet>
  );
}
