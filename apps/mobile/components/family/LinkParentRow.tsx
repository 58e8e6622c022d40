import Link from 'lucide-react-native/icons/link';
import { useState, type ReactElement } from 'react';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { meApi } from '@/lib/api/meApi';
import { LinkCode } from './LinkCode';

const POLL_MS = 3000;

/** For a teen with no family. The row goes, with its sheet, once a parent has approved. */
export function LinkParentRow(): ReactElement {
  const [open, setOpen] = useState(false);
  meApi.useGetMeQuery(undefined, { skip: !open, pollingInterval: POLL_MS });
  return (
    <>
      <Row icon={Link} title="Link a parent" onPress={() => setOpen(true)} />
      <Sheet visible={open} title="Link a parent" onClose={() => setOpen(false)}>
        <LinkCode />
      </Sheet>
    </>
  );
}
