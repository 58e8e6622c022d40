import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useEffect, useState, type ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { deviceDatabase } from '@/lib/offline/database';
import { countAllEntries } from '@/lib/offline/disk';
import { countOfEntries } from '@/lib/savings/entryWords';

/** For the screens where nobody has the app open. It names no person, goal or amount. */
export function SignedOutEntries(): ReactElement | null {
  const [count, setCount] = useState(0);
  useEffect(() => void countAllEntries(deviceDatabase()).then(setCount, () => undefined), []);
  if (count === 0) return null;
  return (
    <Notice
      icon={CloudUpload}
      title={`${countOfEntries(count)} waiting on this device`}
      message="Nothing is lost. Entries are sent when the person who made them signs in."
    />
  );
}
