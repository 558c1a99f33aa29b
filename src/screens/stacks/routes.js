import discoverRoutes from '../discover/routes';
import editingRoutes from '../editing/routes';
import fileRoutes from '../files/routes';
import inboxRoutes from '../inbox/routes';
import issueRoutes from '../issues/routes';
import proRoutes from '../pro/routes';
import profileRoutes from '../profile/routes';
import pullRoutes from '../pulls/routes';
import repositoryRoutes from '../repository/routes';
import reviewRoutes from '../review/routes';
import searchRoutes from '../search/routes';
import selectTextRoutes from '../select_text/routes';
import settingsRoutes from '../settings/routes';
import signInRoutes from '../sign_in/routes';
import starRoutes from '../stars/routes';
import trendingRoutes from '../trending/routes';

/**
 * Every screen. Each tab's stack holds all of them, so any screen can open any other.
 * `getComponent` defers loading a screen's code until it is opened. `headerRight` is for
 * a button that needs none of the screen's state; the others go in a ScreenHeader.
 *
 * @type {{name: string, title: string, getComponent: Function, headerRight?: Function, hidesTabBar?: boolean}[]}
 */
export const ROUTES = [
  ...trendingRoutes,
  ...discoverRoutes,
  ...starRoutes,
  ...inboxRoutes,
  ...profileRoutes,
  ...settingsRoutes,
  ...signInRoutes,
  ...proRoutes,
  ...searchRoutes,
  ...repositoryRoutes,
  ...fileRoutes,
  ...selectTextRoutes,
  ...editingRoutes,
  ...issueRoutes,
  ...pullRoutes,
  ...reviewRoutes,
];

/** True for a form or editor, and for any screen whose params set `isFullscreen`. */
export function shouldHideTabBar({name, params}) {
  return Boolean(
    params?.isFullscreen ||
    ROUTES.find(route => route.name === name)?.hidesTabBar,
  );
}
