import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { baseApi } from '@/lib/api/baseApi';
import type { AppDispatch } from './store';

/** Refreshes what is on screen when the app or the connection returns. Returns how to stop. */
export function watchFocusAndNetwork(dispatch: AppDispatch): () => void {
  const { onFocus, onFocusLost, onOnline, onOffline } = baseApi.internalActions;
  const focus = AppState.addEventListener('change', (state) =>
    dispatch(state === 'active' ? onFocus() : onFocusLost()),
  );
  const network = addNetworkStateListener(({ isConnected }) =>
    dispatch(isConnected ? onOnline() : onOffline()),
  );
  return () => {
    focus.remove();
    network.remove();
  };
}
