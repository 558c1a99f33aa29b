import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';

/** Calls `children(width)`. The window's width less `margin` on each side serves until layout. */
export default function MeasuredView({margin = 0, children}) {
  const window = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(null);
  return (
    <View
      style={{marginHorizontal: margin}}
      onLayout={event => setMeasuredWidth(event.nativeEvent.layout.width)}>
      {children(measuredWidth || window.width - 2 * margin)}
    </View>
  );
}
