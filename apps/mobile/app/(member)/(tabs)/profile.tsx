import type { ReactElement } from 'react';
import { SettingsScreen } from '@/components/family/SettingsScreen';

export default function ProfileTab(): ReactElement {
  return <SettingsScreen title="Settings" />;
}
