import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise poll an outside address. Our own calls show whether the server is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function onConnectionChange(listener: () => void): () => void {
  let wasConnected: boolean | null | undefined;
  return NetInfo.addEventListener(({ isConnected }) => {
    // The first call only tells how things stand.
    if (wasConnected !== undefined && isConnected !== wasConnected) listener();
    wasConnected = isConnected;
  });
}
