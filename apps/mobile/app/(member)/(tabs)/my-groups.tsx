import type { ReactElement } from 'react';
import { GroupList } from '@/components/groups/GroupList';

export default function MyGroupsScreen(): ReactElement {
  return <GroupList />;
}
