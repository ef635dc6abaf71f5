import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Calls back whenever it is worth asking again if the server is in reach. */
export function watchNetwork(
  healthUrl: string,
  onChange: () => void,
): () => void {
  NetInfo.configure({
    reachabilityUrl: healthUrl,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  const stopListening = NetInfo.addEventListener(() => onChange());
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') onChange();
  });
  return () => {
    stopListening();
    appState.remove();
  };
}
