import type { ReactElement } from 'react';
import { LinkParentRow } from '@/components/family/LinkParentRow';
import { SettingsScreen } from '@/components/family/SettingsScreen';
import { useMe } from '@/hooks/useMe';

export default function MeTab(): ReactElement {
  const { family_id } = useMe().user;
  return <SettingsScreen title="Me">{!family_id && <LinkParentRow />}</SettingsScreen>;
}
