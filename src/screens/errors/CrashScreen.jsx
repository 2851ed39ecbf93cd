import { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

/** The error boundary's fallback. It renders outside the navigator. */
export function CrashScreen({ resetErrorBoundary }) {
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        role="alert"
        icon="construct-outline"
        title="Something went wrong"
        message="Seat Ledger hit a problem showing that screen. Your drafts and credits are safe."
      >
        <Button label="Back to the start" onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colours) => ({
  screen: { backgroundColor: colours.background },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.page },
}));
