import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {StyleSheet} from 'react-native';
import {useTheme} from '../../theme/use_theme';
import {ROUTES} from './routes';
import ScreenFrame from './screen_frame';

const Stack = createNativeStackNavigator();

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
      {ROUTES.map(({name, title, headerRight, getComponent}) => (
        <Stack.Screen
          key={name}
          name={name}
          options={{title, headerRight}}
          getComponent={getComponent}
        />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  title: {fontSize: 17, fontWeight: '600'},
});
