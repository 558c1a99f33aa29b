import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import {useEffect, useLayoutEffect} from 'react';

/**
 * Returns `{isActive, toggle}` for the route's `isFullscreen`, which hides both bars.
 * Back ends it, and so does `isAvailable` turning false, which removes its button.
 */
export function useFullscreen(isAvailable) {
  const navigation = useNavigation();
  const isActive = Boolean(useRoute().params.isFullscreen);
  const toggle = () => navigation.setParams({isFullscreen: !isActive});

  useLayoutEffect(() => {
    navigation.setOptions({headerShown: !isActive});
  }, [navigation, isActive]);
  useEffect(() => {
    if (isActive && !isAvailable) {
      navigation.setParams({isFullscreen: false});
    }
  }, [navigation, isActive, isAvailable]);
  // A covered screen must not stop its stack from closing, as on sign-out.
  usePreventRemove(useIsFocused() && isActive, toggle);

  return {isActive, toggle};
}
