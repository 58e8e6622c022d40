import { MINUTE_MS } from '@ksg/core';
import { useEffect, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { useSession } from '@/hooks/useSession';
import { sharesWithKid } from '@/lib/session/devicePeople';
import { hasPin } from '@/lib/session/pin';
import { stepAway } from '@/lib/session/session';
import { ChoosePinSheet } from './ChoosePinSheet';

const LONGEST_ABSENCE_MS = 5 * MINUTE_MS;

/** On a device with a kid, has the parent choose a PIN, and locks them after some time away. */
export function SharedDeviceLock(): ReactElement | null {
  const { current, people } = useSession();
  const parentId = current && sharesWithKid(current.user, people) ? current.user.id : null;
  const [choosing, setChoosing] = useState(false);

  useEffect(() => {
    if (!parentId) return;
    void hasPin(parentId).then((has) => setChoosing(!has));
    let leftAt = Infinity;
    const watch = AppState.addEventListener('change', (state) => {
      if (state === 'background') leftAt = Date.now();
      if (state !== 'active') return;
      if (Date.now() - leftAt > LONGEST_ABSENCE_MS) void stepAway();
      leftAt = Infinity;
    });
    return () => watch.remove();
  }, [parentId]);

  if (!parentId || !choosing) return null;
  return <ChoosePinSheet onChosen={() => setChoosing(false)} onClose={stepAway} />;
}
