import {CommonActions, useNavigation} from '@react-navigation/native';
import {reaction} from 'mobx';
import {useEffect} from 'react';
import {useStore} from '../../hooks/use_store';

// These show nothing that belongs to a previous account.
const KEPT_ROUTE_NAMES = ['Settings', 'SignIn'];

function getStacks(tabState) {
  return tabState.routes.map(tab => tab.state).filter(Boolean);
}

function getPushedRouteKeys(tabState) {
  return getStacks(tabState)
    .flatMap(stack => stack.routes.slice(1))
    .filter(route => !KEPT_ROUTE_NAMES.includes(route.name))
    .map(route => route.key);
}

function removeRoutes(container, stacks, routeKeys) {
  for (const stack of stacks) {
    const routes = stack.routes.filter(({key}) => !routeKeys.includes(key));
    if (routes.length < stack.routes.length) {
      container.dispatch({
        ...CommonActions.reset({...stack, routes, index: routes.length - 1}),
        target: stack.key,
      });
    }
  }
}

/**
 * Closes the screens that an account opened once it has left. The focused tab
 * keeps its screens until another account signs in, so that a user whose token
 * was refused can sign in again and go on.
 */
export function useAccountScreenRemoval() {
  const container = useNavigation();
  const {session} = useStore();

  useEffect(() => {
    let previousAccount = {id: null, routeKeys: []};
    return reaction(
      () => session.accountId,
      (accountId, previousAccountId) => {
        const tabState = container.getRootState();
        if (previousAccountId !== null) {
          const routeKeys = getPushedRouteKeys(tabState);
          previousAccount = {id: previousAccountId, routeKeys};
        }
        if (accountId !== previousAccount.id) {
          const focusedStack = tabState.routes[tabState.index].state;
          const stacks = getStacks(tabState).filter(
            stack => accountId !== null || stack !== focusedStack,
          );
          removeRoutes(container, stacks, previousAccount.routeKeys);
        }
      },
    );
  }, [container, session]);
}
