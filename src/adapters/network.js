import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google host to compute isInternetReachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /**
   * Reports the current state, then every update. An unknown state counts as
   * online, so that it never blocks a request.
   *
   * @param {(isOnline: boolean) => void} listener
   * @returns {() => void} Unsubscribes `listener`.
   */
  subscribe(listener) {
    return NetInfo.addEventListener(state =>
      listener(state.isConnected !== false),
    );
  },
};
