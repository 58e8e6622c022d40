import { PLAN_EXPIRED_MESSAGE } from '@ksg/core';
import { router } from 'expo-router';
import { getSession } from '@/lib/session/session';
import { toast } from '@/lib/toast';

/** Only a parent is shown the way to the Plan screen. */
export function showPlanExpired(): void {
  const isParent = getSession().current?.user.role === 'parent';
  toast.error(
    PLAN_EXPIRED_MESSAGE,
    isParent ? { label: 'See plan', onPress: () => router.push('/plan') } : undefined,
  );
}
