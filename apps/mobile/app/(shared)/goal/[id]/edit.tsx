import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { GoalEditor } from '@/components/goals/form/GoalEditor';
import { GoalMissing } from '@/components/goals/GoalMissing';
import { useGoal } from '@/hooks/useGoals';

export default function EditGoalScreen(): ReactElement {
  const { id, pick } = useLocalSearchParams<{ id: string; pick?: string }>();
  const query = useGoal(id);
  const goal = query.data;
  if (!goal) return <GoalMissing query={query} />;
  if (goal.relation !== 'owner') return <Redirect href={`/goal/${id}`} />;
  return (
    <GoalEditor
      edited={goal}
      pickDate={pick === 'date'}
      onSaved={() => router.dismissTo(`/goal/${id}`)}
    />
  );
}
