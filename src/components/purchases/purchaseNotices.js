/** Notice props by the outcome of `buyProduct`, and for the states that prevent buying. */
export const PURCHASE_NOTICES = {
  offline: {
    variant: 'warning',
    icon: 'cloud-offline-outline',
    title: 'Needs a connection',
    message: 'Reconnect to buy or restore credits. Your graphic is saved.',
  },
  disabled: {
    variant: 'warning',
    title: 'Exports temporarily unavailable',
    message: 'Credits are not on sale just now. Previews still work, and your graphic is saved.',
  },
  cancelled: { title: 'Purchase cancelled', message: 'You have not been charged.' },
  pending: {
    variant: 'warning',
    icon: 'time-outline',
    title: 'Purchase pending',
    message:
      'The store has not finished with your purchase. Once it has, any credits are added here or when you next open the app.',
  },
  declined: {
    variant: 'error',
    title: 'The store refused the payment',
    message: 'No credits were added. Check your payment method in the store, then try again.',
  },
  timeout: {
    variant: 'error',
    icon: 'hourglass-outline',
    title: 'The store took too long to answer',
    message:
      'If the payment went through, your credits are added automatically. It is safe to try again.',
  },
  unavailable: {
    variant: 'error',
    title: 'Can’t start a purchase',
    message: 'You have not been charged. Please try again in a moment.',
  },
  unconfirmed: {
    variant: 'warning',
    icon: 'time-outline',
    title: 'Your payment is safe',
    message:
      'There is no need to pay again. We could not confirm it just now: tap Restore purchases in a moment to get your credits.',
  },
  refused: {
    variant: 'error',
    title: 'We could not verify this purchase',
    message:
      'No credits were added. If you were charged, tap Restore purchases or ask the store for a refund.',
  },
  repeated: {
    title: 'That purchase was already used',
    message: 'The store returned an earlier purchase and did not charge you. Please try again.',
  },
};
