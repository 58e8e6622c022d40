import Dumbbell from 'lucide-react-native/icons/dumbbell';
import House from 'lucide-react-native/icons/house';
import Trophy from 'lucide-react-native/icons/trophy';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { RoleTabs } from '@/components/family/RoleTabs';

export default function KidTabs(): ReactElement {
  return (
    <RoleTabs
      tabs={[
        { name: 'home', title: 'Home', icon: House },
        { name: 'gym', title: 'Gym', icon: Dumbbell },
        { name: 'shelf', title: 'Shelf', icon: Trophy },
        { name: 'me', title: 'Me', icon: UserRound },
      ]}
    />
  );
}
