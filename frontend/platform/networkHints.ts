import { AppState } from 'react-native';

/** Calls back when the network may have changed. Only the server can say whether it did. */
export function onNetworkHint(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}
