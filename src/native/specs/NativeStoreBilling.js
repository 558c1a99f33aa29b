/**
 * The input of React Native's codegen, which reads these Flow annotations.
 *
 * @flow strict-local
 */
import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export type StoreProduct = {
  id: string,
  /** Formatted by the store, in the currency of the user's store account. */
  price: string,
  amount: number,
};

export type StorePurchase = {
  productId: string,
  isPending: boolean,
  /** Epoch milliseconds. Google Play does not report it to the device. */
  expiresAt?: number,
};

export type PurchaseResult = {
  isCancelled: boolean,
  purchases: Array<StorePurchase>,
};

export interface Spec extends TurboModule {
  +getProducts: (productIds: Array<string>) => Promise<Array<StoreProduct>>;
  /** The current subscriptions, from the store's local cache. Finishes or acknowledges each. */
  +getPurchases: () => Promise<Array<StorePurchase>>;
  +purchase: (productId: string) => Promise<PurchaseResult>;
  +restorePurchases: () => Promise<PurchaseResult>;
  +showSubscriptions: () => Promise<void>;
  /** A purchase changed outside a `purchase` call. Emitted after the first `getPurchases`. */
  +onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default (TurboModuleRegistry.getEnforcing<Spec>('StoreBilling'): Spec);
