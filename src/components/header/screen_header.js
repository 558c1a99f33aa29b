import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect} from 'react';
import {StyleSheet, View} from 'react-native';

/** Sets the navigation bar's `title`, and puts `children` at its end. */
export default function ScreenHeader({title, children}) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      ...(title !== undefined && {title}),
      headerRight: children ? () => renderButtons(children) : undefined,
    });
  }, [navigation, title, children]);
  return null;
}

function renderButtons(children) {
  return <View style={styles.buttons}>{children}</View>;
}

const styles = StyleSheet.create({
  buttons: {alignItems: 'center', flexDirection: 'row'},
});
