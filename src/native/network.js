import NetInfo from '@react-native-community/netinfo';

// The default reachability probe requests a Google address.
NetInfo.configure({reachabilityShouldRun: () => false});

/** `isConnected` is null while the state is unknown. */
function isOnline({isConnected}) {
  return isConnected !== false;
}

export async function fetchIsOnline() {
  return isOnline(await NetInfo.fetch());
}

export const network = {
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(isOnline(state))),
};
