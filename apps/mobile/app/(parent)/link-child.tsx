import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LinkChild } from '@/components/family/LinkChild';

export default function LinkChildRoute(): ReactElement {
  const { code } = useLocalSearchParams<{ code?: string }>();
  return <LinkChild givenCode={code} />;
}
