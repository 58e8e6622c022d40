import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { AppFrame } from '@/components/AppFrame';
import { SessionProvider } from '@/components/family/SessionProvider';
import { OfflineHost } from '@/components/savings/OfflineHost';
import { useSession } from '@/hooks/useSession';
// Registers the erasing of photos at sign-out, even if no photo has been shown yet.
import '@/lib/photos/photoStore';
import { preloadScreens } from '@/lib/preloadScreens';
import { restoreSession } from '@/lib/session/session';

export default function RootLayout(): ReactElement {
  const { ready, current } = useSession();
  const role = current?.user.status === 'active' ? current.user.role : null;
  useEffect(() => void restoreSession(), []);
  useEffect(() => (role ? preloadScreens(role) : undefined), [role]);

  return (
    <AppFrame ready={ready}>
      <SessionProvider>
        {/* A guard that closes falls back to the first screen, which sends people to their place. */}
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="index" />
          <Stack.Protected guard={!current}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
          <Stack.Protected guard={!!current && !role}>
            <Stack.Screen name="waiting" />
          </Stack.Protected>
          <Stack.Protected guard={role === 'kid'}>
            <Stack.Screen name="(kid)" />
          </Stack.Protected>
          <Stack.Protected guard={role === 'parent'}>
            <Stack.Screen name="(parent)" />
          </Stack.Protected>
          <Stack.Protected guard={role === 'member'}>
            <Stack.Screen name="(member)" />
          </Stack.Protected>
          <Stack.Protected guard={!!role}>
            <Stack.Screen name="(shared)" />
          </Stack.Protected>
        </Stack>
        {role && <OfflineHost />}
      </SessionProvider>
    </AppFrame>
  );
}
