import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { NoticeList } from '@/components/portal/NoticeList';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { noticesApi } from '@/lib/api/noticesApi';

export default function NoticesTab(): ReactElement {
  const query = noticesApi.useGetNoticesQuery();
  return (
    <Screen title="Notices">
      <QueryState
        query={query}
        empty={
          <EmptyState
            icon={Bell}
            title="Nothing yet"
            message="When your child adds savings or reaches a goal, you’ll see it here."
          />
        }
      >
        {(notices) => <NoticeList notices={notices} />}
      </QueryState>
    </Screen>
  );
}
