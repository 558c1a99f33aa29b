import {RefreshControl} from 'react-native';
import {useTheme} from '../theme/use_theme';

/** Returns the pull-to-refresh control of `resources`. The calling component must be an `observer`. */
export function useRefreshControl(...resources) {
  const {colors} = useTheme();
  return (
    <RefreshControl
      refreshing={resources.some(resource => resource.isRefreshing)}
      onRefresh={() => resources.forEach(resource => resource.refresh())}
      tintColor={colors.muted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.bar}
    />
  );
}
