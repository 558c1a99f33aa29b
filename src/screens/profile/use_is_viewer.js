import {useStore} from '../../hooks/use_store';

/** True when `login` is the signed-in account. The calling component must be an `observer`. */
export function useIsViewer(login) {
  const {account} = useStore().session;
  return account?.login.toLowerCase() === login.toLowerCase();
}
