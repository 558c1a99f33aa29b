import {useStore} from '../../hooks/use_store';

/** Returns a function that opens the store's own subscription page. */
export function useManageSubscription() {
  const {messages, services} = useStore();
  const {billing} = services;
  return () =>
    billing
      .manageSubscription()
      .catch(() =>
        messages.showToast({text: `Could not open ${billing.storeName}`}),
      );
}
