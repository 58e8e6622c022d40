import type { SignIn, User } from '@ksg/core';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { DemoSignIn } from '@/components/demo/DemoSignIn';
import { Initial } from '@/components/family/Initial';
import { IconWell } from '@/components/IconWell';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SignedOutEntries } from '@/components/savings/SignedOutEntries';
import { useSession } from '@/hooks/useSession';
import { openPerson } from '@/lib/session/session';
import { AuthScreen } from './AuthScreen';
import { EnterPinSheet } from './EnterPinSheet';

const ROLE_NAMES = { kid: 'Kid', parent: 'Parent', member: 'Relative' };

const describe = ({ role, status }: User): string =>
  status === 'pending_approval' ? 'Waiting for a parent' : ROLE_NAMES[role];

export function People(): ReactElement {
  const { people } = useSession();
  const [locked, setLocked] = useState<SignIn>();
  return (
    <AuthScreen back={false} headline={['Whose turn', 'is it?']}>
      <SignedOutEntries />
      {people.length > 0 && (
        <RowGroup>
          {people.map((person) => {
            const { id, role, display_name } = person.user;
            // Always, since a kid could sign themselves out to leave only the parent here.
            const needsPin = role === 'parent';
            return (
              <Row
                key={id}
                title={display_name}
                subtitle={describe(person.user)}
                left={<Initial name={display_name} role={role} />}
                right={needsPin && <IconWell icon={Lock} size={32} />}
                onPress={() => (needsPin ? setLocked(person) : openPerson(person))}
              />
            );
          })}
        </RowGroup>
      )}
      <Button
        variant="secondary"
        icon={UserRoundPlus}
        label="Add someone"
        onPress={() => router.push('/welcome')}
      />
      <DemoSignIn />
      {locked && <EnterPinSheet parent={locked} onClose={() => setLocked(undefined)} />}
    </AuthScreen>
  );
}
