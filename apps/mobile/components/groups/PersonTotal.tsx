import { formatCents, type GroupPerson } from '@ksg/core';
import type { ReactElement, ReactNode } from 'react';
import { Initial } from '@/components/family/Initial';
import { Row } from '@/components/Row';

const NOTES: Partial<Record<GroupPerson['standing'], string>> = {
  owner: 'Goal owner',
  left: 'No longer in the group',
};

type Props = { person: GroupPerson; right?: ReactNode };

export function PersonTotal({ person, right }: Props): ReactElement {
  return (
    <Row
      left={<Initial name={person.display_name} role={person.role} />}
      title={person.display_name}
      subtitle={NOTES[person.standing]}
      value={formatCents(person.total_cents)}
      right={right}
    />
  );
}
