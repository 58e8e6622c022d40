import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export default function MemberLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
