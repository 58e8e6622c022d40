import { useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { GoalDetail } from '@/components/goals/detail/GoalDetail';
import { GoalMissing } from '@/components/goals/GoalMissing';
import { useGoal } from '@/hooks/useGoals';

export default function GoalScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGoal(id);
  const focused = useIsFocused();
  if (!query.data) return <GoalMissing query={query} />;
  return <GoalDetail key={id} goal={query.data} live={focused} onRefresh={query.refetch} />;
}
