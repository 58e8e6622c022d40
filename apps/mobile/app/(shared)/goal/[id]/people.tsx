import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { GoalMissing } from '@/components/goals/GoalMissing';
import { GroupPeople } from '@/components/groups/GroupPeople';
import { useGoal } from '@/hooks/useGoals';

export default function GoalPeopleScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGoal(id);
  const goal = query.data;
  if (!goal) return <GoalMissing query={query} />;
  if (goal.type !== 'group') return <Redirect href={`/goal/${id}`} />;
  return <GroupPeople goal={goal} />;
}
