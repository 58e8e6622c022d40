import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { space } from '@/constants/layout';
import { useGetFamilyQuery } from '@/lib/api/familyApi';
import { AssignToKid } from './AssignToKid';

export function AssignScreen({ firstKidId }: { firstKidId?: string }): ReactElement {
  const family = useGetFamilyQuery();
  const [kidId, setKidId] = useState(firstKidId);
  const kids = family.data?.kids ?? [];
  const kid = kids.find(({ id }) => id === kidId) ?? kids[0];

  return kid ? (
    <AssignToKid key={kid.id} kid={kid}>
      <View role="radiogroup" aria-label="Child" style={styles.kids}>
        {kids.map(({ id, display_name }) => (
          <Chip
            key={id}
            label={display_name}
            selected={id === kid.id}
            onPress={() => setKidId(id)}
          />
        ))}
      </View>
    </AssignToKid>
  ) : (
    <Screen back title="Assign lessons">
      <QueryState query={family}>
        {() => (
          <EmptyState
            icon={UserPlus}
            title="No child is linked yet"
            message="Link a child, then pick lessons for them here."
            action={{ label: 'Link a child', onPress: () => router.push('/link-child') }}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  kids: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
