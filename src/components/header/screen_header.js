import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect} from 'react';
import {StyleSheet, View} from 'react-native';

// A centred title longer than this would run under the buttons.
const CENTERED_TITLE_LENGTH = 16;
const LONG_TITLE_OPTIONS = {
  headerTitleAlign: 'left',
  headerTitleContainerStyle: {flexShrink: 1},
  headerRightContainerStyle: {flexBasis: 'auto'},
};

/** Sets the navigation bar's `title`, and puts `children` at its end. */
export default function ScreenHeader({title, children}) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      ...(title !== undefined && {title}),
      ...(children &&
        title?.length > CENTERED_TITLE_LENGTH &&
        LONG_TITLE_OPTIONS),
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
