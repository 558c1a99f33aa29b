import {CommonActions} from '@react-navigation/native';

/** Closes the current screen and the viewer below it, whose path is gone, then opens `nextRoutes`. */
export function leaveFile(navigation, nextRoutes = []) {
  navigation.dispatch(state => {
    const closedCount = state.routes.at(-2)?.name === 'Path' ? 2 : 1;
    const routes = [...state.routes.slice(0, -closedCount), ...nextRoutes];
    return CommonActions.reset({...state, routes, index: routes.length - 1});
  });
}
