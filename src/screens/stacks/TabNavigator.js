import {
  BottomTabBar,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Icon from '../../components/icon';
import {useStore} from '../../hooks/use_store';
import {useTheme} from '../../theme/use_theme';
import {shouldHideTabBar} from './routes';
import TabStack from './TabStack';
import {useAccountScreenRemoval} from './use_account_screen_removal';

const Tab = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 54;

// A tab is named `${name}Tab`, and its stack starts on the screen `name`.
const TABS = [
  {name: 'Trending', icon: 'flame'},
  {name: 'Discover', icon: 'telescope'},
  {name: 'Stars', icon: 'star'},
  {name: 'Inbox', icon: 'inbox'},
  {name: 'Profile', icon: 'person'},
];

function useIsTabBarHidden() {
  const container = useNavigation();
  const [isHidden, setIsHidden] = useState(false);
  useEffect(
    () =>
      container.addListener('state', () =>
        setIsHidden(shouldHideTabBar(container.getCurrentRoute() ?? {})),
      ),
    [container],
  );
  return isHidden;
}

function renderIcon(name, color) {
  return <Icon name={name} size={24} color={color} />;
}

function renderTabBar(isHidden, props) {
  return isHidden ? null : <BottomTabBar {...props} />;
}

function TabNavigator() {
  const {colors} = useTheme();
  const {inbox} = useStore();
  const insets = useSafeAreaInsets();
  const isTabBarHidden = useIsTabBarHidden();
  useAccountScreenRemoval();
  return (
    <Tab.Navigator
      tabBar={props => renderTabBar(isTabBarHidden, props)}
      screenOptions={{
        headerShown: false,
        // Five labels have no room to grow, as in the platforms' own tab bars.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {fontSize: 11, lineHeight: 14},
        tabBarBadgeStyle: {color: colors.onAccent, fontSize: 11},
        tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom},
      }}>
      {TABS.map(({name, icon}) => (
        <Tab.Screen
          key={name}
          name={`${name}Tab`}
          options={{
            title: name,
            tabBarIcon: ({color}) => renderIcon(icon, color),
            tabBarBadge: name === 'Inbox' ? inbox.badgeText : undefined,
          }}>
          {() => <TabStack initialRouteName={name} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

export default observer(TabNavigator);
