import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Coach } from '@/components/art/Coach';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

export default function NotFound(): ReactElement {
  return (
    <Screen>
      <EmptyState
        art={<Coach mood="thinking" size={140} />}
        title="There’s nothing here"
        message="Pip looked everywhere. This link may be old."
        action={{ label: 'Go to the start', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
