import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { KidGoals } from '@/components/portal/KidGoals';
import { PlanEndedNotice } from '@/components/portal/PlanEndedNotice';
import { PortalLinks } from '@/components/portal/PortalLinks';
import { QueryState } from '@/components/QueryState';
import { WaitingBanner } from '@/components/savings/WaitingBanner';
import { Screen } from '@/components/Screen';
import { useMe } from '@/hooks/useMe';
import { useGetFamilyQuery } from '@/lib/api/familyApi';

export default function PortalHome(): ReactElement {
  const family = useGetFamilyQuery();
  const expired = useMe().family?.plan_status === 'expired';
  return (
    <Screen title="Family">
      {expired && (
        <PlanEndedNotice action={{ label: 'See plan', onPress: () => router.push('/plan') }} />
      )}
      <WaitingBanner />
      <QueryState
        query={family}
        isEmpty={({ kids }) => kids.length === 0}
        empty={
          <EmptyState
            icon={UserPlus}
            title="No child is linked yet"
            message="Have your child open the app. Then type or scan the code that it shows them."
            action={{ label: 'Link a child', onPress: () => router.push('/link-child') }}
          />
        }
      >
        {({ kids }) => kids.map((kid) => <KidGoals key={kid.id} kid={kid} />)}
      </QueryState>
      <PortalLinks hasKids={!!family.data?.kids.length} />
    </Screen>
  );
}
