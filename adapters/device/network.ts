import NetInfo from "@react-native-community/netinfo";
import type { Network } from "@/services/ports/system";

export function createNetwork(): Network {
  // By default NetInfo polls a third-party URL on iOS. Backend timeouts detect a dead link instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    watchOnline(listener) {
      let wasOnline: boolean | null = null;
      return NetInfo.addEventListener(({ isConnected }) => {
        // An unknown state counts as online, so that it never blocks a request.
        const isOnline = isConnected ?? true;
        if (isOnline === wasOnline) return;
        wasOnline = isOnline;
        listener(isOnline);
      });
    },
  };
}
