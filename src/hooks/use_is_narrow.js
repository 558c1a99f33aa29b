import {useWindowDimensions} from 'react-native';

const NARROW_WIDTH = 380;

/** True when a small window or large text calls for the shorter form of a row of controls. */
export function useIsNarrow() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
