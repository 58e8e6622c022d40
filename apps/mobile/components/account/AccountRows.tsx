import { dayIn, formatDay, type DeletableAccount } from '@ksg/core';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useMe } from '@/hooks/useMe';
import { useSave } from '@/hooks/useSave';
import { useSignIn } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { downloadRecords } from '@/lib/account/downloadRecords';
import { useCancelDeletionMutation } from '@/lib/api/privacyApi';
import { toast } from '@/lib/toast';
import { DeleteDialog } from './DeleteDialog';

export function AccountRows({ account }: { account: DeletableAccount }): ReactElement {
  const { id, display_name, due_at, waits } = account;
  const { token } = useSignIn();
  const { user } = useMe();
  const today = useToday();
  const [asking, setAsking] = useState(false);
  const [cancelDeletion] = useCancelDeletionMutation();
  const download = useSave(() => downloadRecords(token, id, today));
  const keep = useSave(async () => {
    await cancelDeletion(id).unwrap();
    toast.success('The account will be kept.');
  });
  const isMe = id === user.id;
  const whose = isMe ? 'my' : `${display_name}’s`;

  return (
    <>
      <RowGroup title={isMe ? 'You' : display_name}>
        <Row
          icon={Download}
          title={`Download ${whose} records`}
          subtitle={
            download.saving ? 'Getting the file ready…' : 'Everything we store, in one file'
          }
          disabled={download.saving}
          onPress={() => void download.save()}
        />
        {!(due_at && waits) && (
          <Row
            icon={Trash}
            tone="red"
            title={`Delete ${whose} account`}
            onPress={() => setAsking(true)}
          />
        )}
      </RowGroup>
      {due_at && (
        <Notice
          title={`${isMe ? 'You' : display_name} asked to delete this account`}
          message={`It will be erased on ${formatDay(dayIn(Date.parse(due_at), user.time_zone))}.`}
          action={{ label: `Keep ${whose} account`, onPress: () => void keep.save() }}
        />
      )}
      {asking && <DeleteDialog account={account} isMe={isMe} onClose={() => setAsking(false)} />}
    </>
  );
}
