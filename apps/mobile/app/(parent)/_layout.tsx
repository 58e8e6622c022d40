import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { SharedDeviceLock } from '@/components/family/SharedDeviceLock';
import { useNoticeAlerts } from '@/hooks/useNoticeAlerts';

export default function ParentLayout(): ReactElement {
  useNoticeAlerts();
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <SharedDeviceLock />
    </>
  );
}
