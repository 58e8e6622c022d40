import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { SettingsScreen } from '@/components/family/SettingsScreen';
import { Row } from '@/components/Row';

export default function SettingsTab(): ReactElement {
  return (
    <SettingsScreen title="Settings">
      <Row
        icon={UsersRound}
        title="Kids and parents"
        subtitle="Link a child or invite a parent"
        onPress={() => router.push('/family')}
      />
      <Row icon={BadgeCheck} title="Plan" onPress={() => router.push('/plan')} />
      <Row icon={LifeBuoy} title="Help" onPress={() => router.push('/help')} />
    </SettingsScreen>
  );
}
