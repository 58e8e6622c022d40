import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { SharedDeviceLock } from '@/components/family/SharedDeviceLock';

export default function ParentLayout(): ReactElement {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <SharedDeviceLock />
    </>
  );
}
