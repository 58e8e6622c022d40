import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { space } from '@/constants/layout';
import { useGetBookQuery } from '@/lib/api/allowancesApi';
import { useGetFamilyQuery } from '@/lib/api/familyApi';
import { KidBook } from './KidBook';

export function AllowanceScreen(): ReactElement {
  const family = useGetFamilyQuery();
  const book = useGetBookQuery();
  const [chosenId, setChosenId] = useState<string>();
  return (
    <Screen title="Allowance & Promises" back>
      <QueryState query={family}>
        {({ kids }) => {
          const kid = kids.find(({ id }) => id === chosenId) ?? kids[0];
          if (!kid) {
            return (
              <EmptyState
                icon={Link}
                title="No child yet"
                message="Link a child to keep track of their allowance and your promises."
                action={{ label: 'Link a child', onPress: () => router.push('/link-child') }}
              />
            );
          }
          return (
            <>
              {kids.length > 1 && (
                <View role="radiogroup" aria-label="Child" style={styles.kids}>
                  {kids.map(({ id, display_name }) => (
                    <Chip
                      key={id}
                      label={display_name}
                      selected={id === kid.id}
                      onPress={() => setChosenId(id)}
                    />
                  ))}
                </View>
              )}
              <QueryState query={book}>
                {(data) => <KidBook key={kid.id} kid={kid} book={data} />}
              </QueryState>
            </>
          );
        }}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  kids: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
