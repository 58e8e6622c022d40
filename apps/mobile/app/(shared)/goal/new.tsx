import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { GoalEditor } from '@/components/goals/form/GoalEditor';
import { useMe } from '@/hooks/useMe';

export default function NewGoalScreen(): ReactElement {
  const { type, starter } = useLocalSearchParams<{ type?: string; starter?: string }>();
  const { role } = useMe().user;
  if (role === 'member') return <Redirect href="/" />;
  return (
    <GoalEditor
      type={type === 'group' || role === 'parent' ? 'group' : 'personal'}
      starter={starter}
      onSaved={(goal) => router.replace(`/goal/${goal.id}`)}
    />
  );
}
