import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/ActionButton';
import { FamilyGroupNews } from '@/components/groups/FamilyGroupNews';
import { GroupList } from '@/components/groups/GroupList';
import { useWriteGuard } from '@/hooks/useWriteGuard';

export default function GroupsScreen(): ReactElement {
  const guard = useWriteGuard();
  const start = (): void => guard(() => router.push('/goal/new?type=group'));
  return (
    <GroupList
      action={<ActionButton label="New group goal" icon={Plus} onPress={start} />}
      news={(overview) => <FamilyGroupNews {...overview} />}
    />
  );
}
