import { REVEAL_STEPS } from '@ksg/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { QueryState } from '@/components/QueryState';
import { Celebration } from '@/components/savings/Celebration';
import { Screen } from '@/components/Screen';
import { goBack } from '@/components/ScreenHeader';
import { useGoal } from '@/hooks/useGoals';
import { useSignIn } from '@/hooks/useSession';

export default function Celebrate(): ReactElement {
  const { id, from } = useLocalSearchParams<{ id: string; from?: string }>();
  const isKid = useSignIn().user.role === 'kid';
  const query = useGoal(id);
  const goal = query.data;

  // The entry that reached it was undone, or the goal is gone.
  const nothingToCelebrate = query.isGone || (!!goal && goal.percent < 100);
  useEffect(() => {
    if (nothingToCelebrate) goBack();
  }, [nothingToCelebrate]);

  if (!goal || nothingToCelebrate) {
    return (
      <Screen back>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }
  return (
    <Celebration
      goal={goal}
      fromStep={from && /^\d$/.test(from) ? Number(from) : REVEAL_STEPS - 1}
      doneLabel={isKid ? 'Back to Home' : 'Done'}
      onDone={isKid ? () => router.dismissTo('/home') : goBack}
    />
  );
}
