const { version } = require('./package.json');

module.exports = {
  name: 'Seat Ledger',
  slug: 'seat-ledger',
  description: 'MP spending lookup',
  version,
  scheme: 'seatledger',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: 'uk.seatledger.app',
    infoPlist: { SKIncludeConsumableInAppPurchaseHistory: true },
  },
  android: { package: 'uk.seatledger.app' },
};
