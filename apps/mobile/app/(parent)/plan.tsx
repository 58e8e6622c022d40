import type { ReactElement } from 'react';
import { PlanPurchase } from '@/components/portal/PlanPurchase';
import { PlanSummary } from '@/components/portal/PlanSummary';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { planApi } from '@/lib/api/planApi';

export default function PlanScreen(): ReactElement {
  const query = planApi.useGetPlanQuery();
  return (
    <Screen back title="Plan">
      <QueryState query={query}>
        {(plan) => (
          <>
            <PlanSummary plan={plan} />
            <PlanPurchase canBuy={plan.status !== 'active'} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
