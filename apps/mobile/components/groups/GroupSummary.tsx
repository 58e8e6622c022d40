import type { Goal } from '@ksg/core';
import { router } from 'expo-router';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { groupsApi } from '@/lib/api/groupsApi';
import { PersonTotal } from './PersonTotal';

/** Who has saved what, and the way to the invite code. */
export function GroupSummary({ goal }: { goal: Goal }): ReactElement {
  const { id, revision, invite_code } = goal;
  const { currentData: people = [] } = groupsApi.useGetGroupPeopleQuery({ id, revision });
  const savers = people.filter(({ standing }) => standing !== 'waiting');
  const waiting = people.length - savers.length;
  const codeNote = invite_code ? `Invite code ${invite_code}` : undefined;
  return (
    <View testID="group-summary">
      <RowGroup title="Saving together">
        {savers.map((person) => (
          <PersonTotal key={person.id} person={person} />
        ))}
        <Row
          icon={UsersRound}
          title={invite_code ? 'Invite and manage people' : 'People'}
          subtitle={waiting > 0 ? `${waiting} waiting to be let in` : codeNote}
          onPress={() => router.push(`/goal/${id}/people`)}
        />
      </RowGroup>
    </View>
  );
}
