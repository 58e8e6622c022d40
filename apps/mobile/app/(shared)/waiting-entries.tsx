import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { WaitingEntryCard } from '@/components/savings/WaitingEntryCard';
import { Screen } from '@/components/Screen';
import { goBack } from '@/components/ScreenHeader';
import { useQueue, useRecords } from '@/hooks/useRecords';
import { useSave } from '@/hooks/useSave';
import { useWaitingEntries } from '@/hooks/useWaitingEntries';
import { entriesIn } from '@/lib/offline/queued';

export default function WaitingEntries(): ReactElement {
  const waiting = useWaitingEntries();
  const { ready, jobs } = useQueue();
  const { save: sendNow, saving } = useSave(useRecords().sendNow);
  const allSent = ready && entriesIn(jobs).every((job) => job.cancelled);
  return (
    <Screen
      back
      title="Waiting entries"
      footer={
        waiting.length > 0 && (
          <Button variant="secondary" label="Try sending now" loading={saving} onPress={sendNow} />
        )
      }
    >
      {waiting.map((entry) => (
        <WaitingEntryCard key={entry.job.entry.client_id} {...entry} />
      ))}
      {waiting.length === 0 && !allSent && <LoadingState />}
      {allSent && (
        <EmptyState
          icon={CloudCheck}
          title="Nothing is waiting"
          message="Everything recorded on this device has been sent."
          action={{ label: 'Done', onPress: goBack }}
        />
      )}
    </Screen>
  );
}
