import Settings from 'lucide-react-native/icons/settings';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { RoleTabs } from '@/components/family/RoleTabs';

export default function MemberTabs(): ReactElement {
  return (
    <RoleTabs
      tabs={[
        { name: 'my-groups', title: 'Groups', icon: UsersRound },
        { name: 'profile', title: 'Settings', icon: Settings },
      ]}
    />
  );
}
