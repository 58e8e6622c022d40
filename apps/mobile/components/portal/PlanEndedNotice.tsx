import { planStatusAt } from '@ksg/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { useMe } from '@/hooks/useMe';

export function PlanEndedNotice(): ReactElement | null {
  const { family } = useMe();
  const [openedAt] = useState(Date.now);
  if (!family || planStatusAt(family, openedAt) !== 'expired') return null;
  return (
    <Notice
      title="Your free month has ended"
      message="Everything is kept, but goals and savings can’t be added or changed for now."
      action={{ label: 'See plan', onPress: () => router.push('/plan') }}
    />
  );
}
