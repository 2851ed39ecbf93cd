import { useMutation } from '@tanstack/react-query';
import { ActivityIndicator } from 'react-native';
import { ApiError, isConnectionError } from '../api/errors';
import { sizes } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { useServices } from '../services/ServicesContext';
import { showToast } from '../stores/toastStore';
import { IconButton } from './IconButton';

function describeFailure(error) {
  if (isConnectionError(error)) return 'Needs a connection';
  if (error instanceof ApiError && error.status === 429) {
    return 'Too many downloads. Try again in a minute.';
  }
  return 'The CSV file could not be shared. Please try again.';
}

/** Opens the share sheet with the `{ fileName, content }` that `createFile` returns or resolves to. */
export function ShareCsvButton({ createFile }) {
  const { colours } = useTheme();
  const { sharing } = useServices();
  const { mutate: shareFile, isPending } = useMutation({
    async mutationFn() {
      const { fileName, content } = await createFile();
      await sharing.shareText({ fileName, text: content });
    },
    onError: (error) => showToast(describeFailure(error)),
  });

  if (isPending) {
    return (
      <ActivityIndicator
        aria-label="Preparing the CSV file"
        color={colours.secondary}
        style={{ width: sizes.touchTarget, height: sizes.touchTarget }}
      />
    );
  }
  return (
    <IconButton
      label="Share as CSV"
      icon="share-outline"
      size={20}
      isFilled
      onPress={() => shareFile()}
    />
  );
}
