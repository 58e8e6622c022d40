import { addNetworkStateListener } from 'expo-network';
import AppWindow from 'lucide-react-native/icons/app-window';
import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { AppState, Modal } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useFreshGymProgress } from '@/hooks/useGymProgress';
import { useMe } from '@/hooks/useMe';
import { useRecords } from '@/hooks/useRecords';
import { useUnseenCelebration } from '@/hooks/useUnseenCelebration';
import { keepAppFiles } from '@/lib/offline/appFiles';
import { tabState } from '@/lib/offline/database';

/** Mounted once for whoever has the app open. It sends what waits as soon as that may work. */
export function OfflineHost(): ReactElement {
  const { sendNow } = useRecords();
  const { user, family } = useMe();
  const { inAnotherTab } = useSyncExternalStore(tabState.subscribe, tabState.get);

  useEffect(() => keepAppFiles(), []);

  useEffect(() => {
    const listeners = [
      addNetworkStateListener(({ isConnected }) => isConnected && void sendNow()),
      AppState.addEventListener('change', (state) => state === 'active' && void sendNow()),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, [sendNow]);

  const hasPlan = family?.plan_status === 'active';
  useEffect(() => {
    if (hasPlan) void sendNow();
  }, [hasPlan, sendNow]);

  return (
    <>
      {user.role === 'kid' && <KidUpdates />}
      {inAnotherTab && (
        <Modal aria-label="Open in another tab">
          <Screen>
            <EmptyState
              icon={AppWindow}
              tone="amber"
              title="The app is open in another tab"
              message="Carry on there, or close that tab and this one takes over."
            />
          </Screen>
        </Modal>
      )}
    </>
  );
}

function KidUpdates(): null {
  useFreshGymProgress();
  useUnseenCelebration();
  return null;
}
