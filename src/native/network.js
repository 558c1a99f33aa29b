import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // The default reachability probe requests a Google address.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    // `isConnected` is null while the state is unknown.
    subscribe: listener =>
      NetInfo.addEventListener(({isConnected}) =>
        listener(isConnected !== false),
      ),
  };
}
