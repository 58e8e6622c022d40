import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { CodeCard } from '@/components/CodeCard';
import { Notice } from '@/components/Notice';
import { useMe } from '@/hooks/useMe';
import { useSave } from '@/hooks/useSave';
import { useNewLinkCodeMutation } from '@/lib/api/familyApi';

/** The code with which a parent adds this kid to their family. */
export function LinkCode(): ReactElement {
  const { link_code, status } = useMe().user;
  const [newCode] = useNewLinkCodeMutation();
  const { save, saving } = useSave(() => newCode().unwrap());
  const waits = status === 'pending_approval';
  return (
    <>
      {link_code ? (
        <CodeCard
          code={link_code}
          label="Link code"
          note="Parents: open this app on your device, choose Link a child, and scan or type it. It lasts 48 hours."
        />
      ) : (
        <Notice
          tone={waits ? 'amber' : 'green'}
          message={
            waits
              ? 'Your code ran out. Get a new one to show your parent.'
              : 'A linked parent sees your goals and lessons, and can record gifts. Give the code only to your own parent.'
          }
        />
      )}
      <Button
        variant={link_code ? 'quiet' : 'primary'}
        icon={RefreshCw}
        label={link_code || waits ? 'Get a new code' : 'Get a link code'}
        loading={saving}
        onPress={save}
      />
    </>
  );
}
