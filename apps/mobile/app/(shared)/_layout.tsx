import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export default function SharedLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
