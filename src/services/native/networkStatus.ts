import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatusService } from '../device';

export function createNetworkStatusService(): NetworkStatusService {
  // By default NetInfo polls a Google host, and the app contacts no host but its own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // isConnected is null while the connection type is unknown; a request may still succeed.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
