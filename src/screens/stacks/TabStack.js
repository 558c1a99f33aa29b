import {useHeaderHeight} from '@react-navigation/elements';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import ErrorBoundary from '../../components/states/error_boundary';
import {useTheme} from '../../theme/use_theme';
import {ROUTES, shouldHideTabBar} from './routes';

const Stack = createNativeStackNavigator();

/** Keeps a screen clear of the keyboard and of the device's edges, and contains its render errors. */
function ScreenFrame({route, children}) {
  const {left, right, bottom} = useSafeAreaInsets();
  const headerHeight = useHeaderHeight();
  const margins = {
    marginLeft: left,
    marginRight: right,
    marginBottom: shouldHideTabBar(route) ? bottom : 0,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={[styles.frame, margins]}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </KeyboardAvoidingView>
  );
}

function renderScreenFrame({route, children}) {
  return <ScreenFrame route={route}>{children}</ScreenFrame>;
}

export default function TabStack({initialRouteName}) {
  const {colors} = useTheme();
  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenLayout={renderScreenFrame}
      screenOptions={{
        headerBackButtonDisplayMode: 'minimal',
        headerTintColor: colors.text,
        headerTitleAlign: 'center',
        headerTitleStyle: styles.title,
      }}>
      {ROUTES.map(({name, title, getComponent}) => (
        <Stack.Screen
          key={name}
          name={name}
          options={{title}}
          getComponent={getComponent}
        />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1},
  title: {fontSize: 17, fontWeight: '600'},
});
