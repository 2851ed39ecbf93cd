import { format } from 'date-fns/format';
import { isConnectionError } from '../../api/errors';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';

/** Explains why the phone has no copy of an export that is already paid for. */
export function DownloadFailure({ storedExport, fileQuery: { error, refetch } }) {
  if (error.status === 404) {
    return (
      <Notice
        variant="error"
        title="This file is no longer available"
        message="It left our server before this phone could download it."
      />
    );
  }
  const expiryDate = format(new Date(storedExport.expiresAt), 'd MMM yyyy');
  return (
    <Notice
      variant="error"
      title={isConnectionError(error) ? 'Needs a connection' : 'The file couldn’t be downloaded'}
      message={`Your export is safe. You can download it at no charge until ${expiryDate}.`}
    >
      <Button variant="text" label="Retry" onPress={() => refetch()} />
    </Notice>
  );
}
