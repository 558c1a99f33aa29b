import {nativeModules} from './support/native_modules';
import NetInfo from '@react-native-community/netinfo';
import {billing} from '../../src/native/billing';

const {StoreBilling} = nativeModules;
const YEARLY_ID = 'starwake.pro.yearly';
const ACTIVE = {productId: YEARLY_ID, isPending: false};
const PENDING = {productId: YEARLY_ID, isPending: true};

test('products carry the prices of the store, yearly first', async () => {
  expect(await billing.products()).toMatchObject([
    {id: YEARLY_ID, period: 'year', price: '19,99 €'},
    {id: 'starwake.pro.monthly', period: 'month', price: '2,99 €'},
  ]);
});

test('a store without the products is an error', async () => {
  StoreBilling.getProducts.mockResolvedValue([]);

  await expect(billing.products()).rejects.toThrow('The store sells none of');
});

test.each([
  ['no purchase', [], {pro: false, isPending: false}],
  ['a pending purchase', [PENDING], {pro: false, isPending: true}],
  ['another product', [{...ACTIVE, productId: 'other'}], {pro: false}],
  ['a purchase without expiry', [ACTIVE], {pro: true, expiresAt: null}],
  [
    'a purchase in the billing grace period',
    [PENDING, {...ACTIVE, expiresAt: Date.UTC(2020, 0, 1)}],
    {pro: true, productId: YEARLY_ID, expiresAt: '2020-01-01T00:00:00.000Z'},
  ],
])('maps %s to its entitlement', async (_, purchases, expected) => {
  StoreBilling.getPurchases.mockResolvedValue(purchases);

  expect(await billing.entitlement()).toMatchObject(expected);
});

test.each(['entitlement', 'restore'])(
  '%s does not trust cached purchases while the store is unreachable',
  async methodName => {
    StoreBilling.getProducts.mockRejectedValue(new Error('networkError'));

    await expect(billing[methodName]()).rejects.toThrow('networkError');
  },
);

test.each([
  ['purchased', {isCancelled: false, purchases: [ACTIVE]}],
  ['pending', {isCancelled: false, purchases: [PENDING]}],
  ['cancelled', {isCancelled: true, purchases: []}],
])('reports a purchase as %s', async (status, result) => {
  StoreBilling.purchase.mockResolvedValue(result);

  expect(await billing.purchase(YEARLY_ID)).toMatchObject({status});
});

test.each([
  ['an active', ACTIVE, 'purchased'],
  ['a pending', PENDING, 'pending'],
])('the owner of %s plan is not sold the other', async (_, owned, status) => {
  StoreBilling.getPurchases.mockResolvedValue([owned]);

  expect(await billing.purchase('starwake.pro.monthly')).toMatchObject({
    status,
  });
  expect(StoreBilling.purchase).not.toHaveBeenCalled();
});

test('cached products do not make the store reachable while offline', async () => {
  jest.spyOn(NetInfo, 'fetch').mockResolvedValueOnce({isConnected: false});

  await expect(billing.entitlement()).rejects.toThrow('offline');
});

test('a purchase that the store does not list is an error', async () => {
  StoreBilling.purchase.mockResolvedValue({isCancelled: false, purchases: []});

  await expect(billing.purchase(YEARLY_ID)).rejects.toThrow('no purchase');
});

test('a cancelled restore has no entitlement', async () => {
  StoreBilling.restorePurchases.mockResolvedValue({
    isCancelled: true,
    purchases: [],
  });

  expect(await billing.restore()).toBeNull();
});

test('reports outside purchases until it is unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = billing.subscribe(listener);

  StoreBilling.emitPurchasesChanged();
  unsubscribe();
  StoreBilling.emitPurchasesChanged();

  expect(listener).toHaveBeenCalledTimes(1);
});
