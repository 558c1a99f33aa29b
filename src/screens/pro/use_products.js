import {useCallback, useEffect, useState} from 'react';
import {useStore} from '../../hooks/use_store';

/** Loads the plans and their prices from the store. `products` is null until it has answered. */
export function useProducts() {
  const {billing} = useStore().services;
  const [products, setProducts] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  const load = useCallback(() => {
    setHasFailed(false);
    billing.products().then(setProducts, () => setHasFailed(true));
  }, [billing]);
  useEffect(load, [load]);

  return {products, hasFailed, load};
}
