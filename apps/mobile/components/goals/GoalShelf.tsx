import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { BadgeShelf } from '@/components/savings/BadgeShelf';
import { Text } from '@/components/Text';
import { space } from '@/constants/layout';
import { useContentInsets } from '@/hooks/useContentInsets';
import { useGoals } from '@/hooks/useGoals';
import { GoalCard } from './GoalCard';

/** Badges, then reached goals with the latest first, then archived ones. */
export function GoalShelf(): ReactElement {
  const query = useGoals();
  const goals = query.data ?? [];
  // A goal reached on this device has no time yet, and is the latest.
  const reached = goals
    .filter((goal) => goal.status === 'reached')
    .sort((a, b) => ((a.reached_at ?? '~') < (b.reached_at ?? '~') ? 1 : -1));
  const sections = [
    { key: 'Reached', data: reached },
    { key: 'Archived', data: goals.filter((goal) => goal.status === 'archived') },
  ].filter((section) => section.data.length > 0);

  return (
    <SectionList
      sections={sections}
      keyExtractor={(goal) => goal.id}
      stickySectionHeadersEnabled={false}
      windowSize={5}
      contentContainerStyle={useContentInsets()}
      ListHeaderComponent={<BadgeShelf />}
      renderSectionHeader={({ section }) => (
        <Text heading variant="overline" style={styles.heading}>
          {`${section.key} · ${section.data.length}`}
        </Text>
      )}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <GoalCard compact goal={item} />
        </View>
      )}
      ListEmptyComponent={
        <QueryState query={query}>
          {() => (
            <EmptyState
              icon={Trophy}
              title="Room for your first win"
              message="Goals that you reach stay here, with their pictures all clear."
              action={{ label: 'See my goals', onPress: () => router.navigate('/home') }}
            />
          )}
        </QueryState>
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.xl },
  item: { paddingTop: space.md },
});
