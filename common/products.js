/** The two consumables. `storeProductId` is the same in App Store Connect and Play Console. */
export const PRODUCTS = [
  { id: 'single', storeProductId: 'seatledger.export.single', name: 'Single', creditCount: 1 },
  { id: 'pack5', storeProductId: 'seatledger.export.pack5', name: 'Pack', creditCount: 5 },
];

export function findProduct(productId) {
  return PRODUCTS.find((product) => product.id === productId);
}

export function findProductByStoreId(storeProductId) {
  return PRODUCTS.find((product) => product.storeProductId === storeProductId);
}
