import Bell from 'lucide-react-native/icons/bell';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { RoleTabs } from '@/components/family/RoleTabs';
import { noticesApi } from '@/lib/api/noticesApi';

export default function ParentTabs(): ReactElement {
  const { data: notices } = noticesApi.useGetNoticesQuery();
  const unread = notices?.filter(({ read_at }) => !read_at).length;
  return (
    <RoleTabs
      tabs={[
        { name: 'portal', title: 'Family', icon: House },
        { name: 'notices', title: 'Notices', icon: Bell, badge: unread },
        { name: 'groups', title: 'Groups', icon: UsersRound },
        { name: 'settings', title: 'Settings', icon: Settings },
      ]}
    />
  );
}
