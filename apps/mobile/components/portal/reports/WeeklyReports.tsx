import { router } from 'expo-router';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { space } from '@/constants/layout';
import { useGetFamilyQuery } from '@/lib/api/familyApi';
import { KidReports } from './KidReports';

export function WeeklyReports(): ReactElement {
  const family = useGetFamilyQuery();
  const [chosenId, setChosenId] = useState<string>();
  const scrollRef = useRef<ScrollView>(null);
  const kids = family.data?.kids ?? [];
  const kid = kids.find(({ id }) => id === chosenId) ?? kids[0];

  return (
    <Screen back title="Weekly reports" scrollRef={scrollRef}>
      {kids.length > 1 && (
        <View role="radiogroup" aria-label="Child" style={styles.kids}>
          {kids.map(({ id, display_name }) => (
            <Chip
              key={id}
              label={display_name}
              selected={id === kid?.id}
              onPress={() => setChosenId(id)}
            />
          ))}
        </View>
      )}
      <QueryState query={family}>
        {() =>
          kid ? (
            <KidReports
              key={kid.id}
              kid={kid}
              onOpenWeek={() => scrollRef.current?.scrollTo({ y: 0, animated: false })}
            />
          ) : (
            <EmptyState
              icon={UserRoundPlus}
              title="Link a child first"
              message="Each Monday you get a short report on their week of saving."
              action={{ label: 'Link a child', onPress: () => router.push('/link-child') }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  kids: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
