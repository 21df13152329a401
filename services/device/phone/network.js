import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // NetInfo polls a third-party address by default. The sync requests already show whether the server is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the connection type is unknown; a request then decides.
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
