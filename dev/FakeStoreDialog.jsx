import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { create } from 'zustand';
import { findProduct } from '../common/products';
import { Button } from '../src/components/Button';
import { Text } from '../src/components/Text';
import { radii, spacing } from '../src/constants/theme';
import { createThemedStyles } from '../src/hooks/useTheme';
import { FAKE_OUTCOMES } from './billing';

const useRequestStore = create(() => ({ request: null }));

/** Shows the dialog and resolves to the chosen id from FAKE_OUTCOMES. */
export function chooseOutcome({ productId, price }) {
  return new Promise((resolve) => {
    useRequestStore.setState({ request: { productId, price, resolve } });
  });
}

/** iOS cannot present a second Modal from the root while the purchase sheet is open. */
function Overlay({ onRequestClose, children }) {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal transparent onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}

/** Stands in for the store's payment sheet, and like it appears only during a purchase. */
export function FakeStoreDialog() {
  const styles = useStyles();
  const request = useRequestStore((state) => state.request);
  if (!request) return null;

  function answerRequest(outcomeId) {
    useRequestStore.setState({ request: null });
    request.resolve(outcomeId);
  }

  return (
    <Overlay onRequestClose={() => answerRequest('cancel')}>
      <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading" align="center">
            Test store
          </Text>
          <Text variant="small" tone="secondary" align="center" style={styles.summary}>
            {`${findProduct(request.productId).name}, ${request.price}. No money is taken.`}
          </Text>
          {FAKE_OUTCOMES.map(({ id, label }) => (
            <Button
              key={id}
              label={label}
              variant={id === 'approve' ? 'primary' : 'text'}
              onPress={() => answerRequest(id)}
            />
          ))}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colours) => ({
  backdrop: { justifyContent: 'center', padding: spacing.xl, backgroundColor: colours.backdrop },
  dialog: { flexGrow: 0, borderRadius: radii.sheet, backgroundColor: colours.card },
  summary: { marginBottom: spacing.sm },
  content: { gap: spacing.xs, padding: spacing.page },
}));
