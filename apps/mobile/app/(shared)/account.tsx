import type { ReactElement } from 'react';
import { AccountRows } from '@/components/account/AccountRows';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useGetAccountsQuery } from '@/lib/api/privacyApi';

export default function AccountRoute(): ReactElement {
  const query = useGetAccountsQuery();
  return (
    <Screen title="Account & Deletion" back>
      <Text tone="secondary">Your records are yours. Take a copy, or erase them for good.</Text>
      <QueryState query={query}>
        {({ accounts }) =>
          accounts.map((account) => <AccountRows key={account.id} account={account} />)
        }
      </QueryState>
    </Screen>
  );
}
