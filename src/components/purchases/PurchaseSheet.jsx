import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { PRODUCTS } from '../../../common/products';
import { isConnectionError } from '../../api/errors';
import { spacing } from '../../constants/theme';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useBuyProduct, useStorePrices } from '../../hooks/usePurchases';
import { useRemoteConfig } from '../../hooks/useRemoteConfig';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { ProductOffer } from './ProductOffer';
import { PURCHASE_NOTICES } from './purchaseNotices';
import { RestorePurchasesButton } from './RestorePurchasesButton';

/**
 * Calls `onCredited` once the server reports credits, whether from a purchase, Restore or a
 * payment approved later. A balance cached before the mount does not count.
 */
function CreditObserver({ onCredited }) {
  const { data, isSuccess, isFetchedAfterMount } = useEntitlement();
  const isCredited = isFetchedAfterMount && isSuccess && data.credits > 0;
  const notifyCredited = useEffectEvent(onCredited);
  useEffect(() => {
    if (isCredited) notifyCredited();
  }, [isCredited]);
  return null;
}

function getNoticeKey({ isOnline, arePurchasesEnabled, purchase }) {
  if (!isOnline) return 'offline';
  if (!arePurchasesEnabled) return 'disabled';
  if (purchase.isError) return isConnectionError(purchase.error) ? 'offline' : 'unavailable';
  return purchase.data?.outcome;
}

function PurchaseOptions() {
  const isOnline = useIsOnline();
  const arePurchasesEnabled = useRemoteConfig().data?.purchasesEnabled !== false;
  const prices = useStorePrices();
  const purchase = useBuyProduct();

  const isOnSale = isOnline && arePurchasesEnabled;
  const notice = PURCHASE_NOTICES[getNoticeKey({ isOnline, arePurchasesEnabled, purchase })];
  const hasPrice = PRODUCTS.some(({ id }) => prices.data?.[id]);

  return (
    <>
      {notice && <Notice isAnnounced {...notice} />}
      {isOnSale && !hasPrice && !prices.isFetching && (
        <Notice
          variant="error"
          title="Can’t load prices"
          message="Check that you are signed in to the store on this phone."
        >
          <Button label="Retry" variant="text" onPress={() => prices.refetch()} />
        </Notice>
      )}
      {PRODUCTS.map((product) => (
        <ProductOffer
          key={product.id}
          product={product}
          price={prices.data?.[product.id]}
          isBusy={
            (!hasPrice && prices.isFetching) ||
            (purchase.isPending && purchase.variables === product.id)
          }
          isDisabled={!isOnSale || purchase.isAnyPending}
          onBuy={() => purchase.start(product.id)}
        />
      ))}
      <RestorePurchasesButton variant="text" isDisabled={!isOnline} />
    </>
  );
}

/** Sells credits to an install that has none. The parent hides the sheet in `onCredited`. */
export function PurchaseSheet({ isVisible, onClose, onCredited }) {
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title="Save and share your&nbsp;graphic">
      {/* Not the sheet's `description`, which does not scroll and fills a small phone at 200% text. */}
      <Text variant="small" tone="secondary" style={styles.terms}>
        Each credit is one PNG or PDF. Credits never expire, and a failed export costs nothing.
      </Text>
      {isVisible && <CreditObserver onCredited={onCredited} />}
      <PurchaseOptions />
    </Sheet>
  );
}

const styles = StyleSheet.create({ terms: { marginTop: -spacing.sm, marginBottom: spacing.xs } });
