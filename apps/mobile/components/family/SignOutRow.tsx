import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Row } from '@/components/Row';
import { useMe } from '@/hooks/useMe';
import { signOut } from '@/lib/session/session';

export function SignOutRow(): ReactElement {
  const { role, family_id } = useMe().user;
  const [asking, setAsking] = useState(false);
  const wayBack =
    role === 'kid' && family_id
      ? 'To come back you’ll need a sign-in code from a parent, or your e-mail if you used one.'
      : 'Sign in again to come back.';
  return (
    <>
      <Row
        icon={LogOut}
        tone="red"
        title="Sign out"
        chevron={false}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={asking}
        danger
        icon={LogOut}
        title="Sign out of this device?"
        message={`Your records are kept. ${wayBack}`}
        confirmLabel="Yes, sign out"
        onConfirm={() => signOut()}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
