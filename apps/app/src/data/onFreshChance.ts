import { AppState } from 'react-native';
import { onConnectionChange } from './onConnectionChange';

/** When the server is worth trying again: the connection has changed, or the app is back in front. */
export function onFreshChance(attempt: () => unknown): () => void {
  const stopWatching = onConnectionChange(() => attempt());
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && attempt());
  return () => {
    stopWatching();
    foreground.remove();
  };
}
