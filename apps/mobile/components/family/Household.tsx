import type { FamilyKid } from '@ksg/core';
import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactElement } from 'react';
import { QueryState } from '@/components/QueryState';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { useGetFamilyQuery } from '@/lib/api/familyApi';
import { bandName } from './bandName';
import { Initial } from './Initial';
import { KidSheet } from './KidSheet';
import { ParentRows } from './ParentRows';

export function Household(): ReactElement {
  const query = useGetFamilyQuery();
  const [chosen, setChosen] = useState<FamilyKid>();
  return (
    <Screen title="Kids and parents" back>
      <QueryState query={query}>
        {(family) => (
          <>
            <RowGroup
              title="Kids"
              note={
                family.kids.length > 0
                  ? 'Choose a child to sign them in on a new device.'
                  : undefined
              }
            >
              {family.kids.map((kid) => (
                <Row
                  key={kid.id}
                  title={kid.display_name}
                  subtitle={bandName(kid.band)}
                  left={<Initial name={kid.display_name} role="kid" />}
                  onPress={() => setChosen(kid)}
                />
              ))}
              <Row icon={Link} title="Link a child" onPress={() => router.push('/link-child')} />
            </RowGroup>
            <ParentRows {...family} />
          </>
        )}
      </QueryState>
      {chosen && <KidSheet kid={chosen} onClose={() => setChosen(undefined)} />}
    </Screen>
  );
}
