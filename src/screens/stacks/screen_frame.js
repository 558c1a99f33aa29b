import {useHeaderHeight} from '@react-navigation/elements';
import {observer} from 'mobx-react-lite';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import ErrorBoundary from '../../components/states/error_boundary';
import {useStore} from '../../hooks/use_store';
import {shouldHideTabBar} from './routes';

/**
 * Keeps a screen clear of the keyboard and of the device's edges, contains its
 * render errors, and withholds it until the stored data has been read.
 */
function ScreenFrame({route, children}) {
  const store = useStore();
  const {left, right, bottom} = useSafeAreaInsets();
  const headerHeight = useHeaderHeight();
  const canRender =
    route.name === 'Trending' ? store.isTrendingReady : store.isReady;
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
      <ErrorBoundary>{canRender && children}</ErrorBoundary>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({frame: {flex: 1}});

export default observer(ScreenFrame);
