import type { FamilyPeople } from '@ksg/core';
import House from 'lucide-react-native/icons/house';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactElement } from 'react';
import { CodeCard } from '@/components/CodeCard';
import { CodeForm } from '@/components/CodeForm';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useMe } from '@/hooks/useMe';
import { useSave } from '@/hooks/useSave';
import { useJoinFamilyMutation, useNewParentCodeMutation } from '@/lib/api/familyApi';
import { toast } from '@/lib/toast';
import { Initial } from './Initial';

const STEPS = 'sign in as a parent, open Settings, then Kids and parents, and choose Join a family';

export function ParentRows({ parents, kids }: FamilyPeople): ReactElement {
  const { user } = useMe();
  const [open, setOpen] = useState<'invite' | 'join'>();
  const [newCode, { data: issued }] = useNewParentCodeMutation();
  const [joinFamily] = useJoinFamilyMutation();
  const close = (): void => setOpen(undefined);
  const invite = useSave(async () => {
    await newCode().unwrap();
    setOpen('invite');
  });

  async function join(code: string): Promise<void> {
    await joinFamily(code).unwrap();
    close();
    toast.success('You joined the family.');
  }

  return (
    <>
      <RowGroup
        title="Parents"
        note="Every parent can see and do the same things, and gets the notices."
      >
        {parents.map(({ id, display_name }) => (
          <Row
            key={id}
            title={display_name}
            subtitle={id === user.id ? 'You' : undefined}
            left={<Initial name={display_name} role="parent" />}
          />
        ))}
        <Row
          icon={UserRoundPlus}
          title="Invite another parent"
          disabled={invite.saving}
          onPress={invite.save}
        />
        {parents.length + kids.length === 1 && (
          <Row
            icon={House}
            title="Join a family"
            subtitle="With a code from the other parent"
            onPress={() => setOpen('join')}
          />
        )}
      </RowGroup>
      <Sheet visible={open === 'invite'} title="Invite another parent" onClose={close}>
        <Text tone="secondary">On their own device, they {STEPS}.</Text>
        {issued && (
          <CodeCard
            code={issued.code}
            label="Parent code"
            note="It works once, for 48 hours. Any earlier code has stopped working."
            shareMessage={`Join our family in Kids Savings Goal with the code ${issued.code}. In the app, ${STEPS}.`}
          />
        )}
      </Sheet>
      <Sheet visible={open === 'join'} title="Join a family" onClose={close}>
        <CodeForm label="Parent code" submitLabel="Join" onSubmit={join} />
      </Sheet>
    </>
  );
}
