import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactElement } from 'react';
import { Row } from '@/components/Row';
import { useSave } from '@/hooks/useSave';
import { useSignIn } from '@/hooks/useSession';
import { hasPin } from '@/lib/session/pin';
import { stepAway } from '@/lib/session/session';
import { ChoosePinSheet } from './ChoosePinSheet';

/** Lets someone else use this device. A parent gets a PIN first. */
export function HandOverRow({
  title,
  subtitle,
}: {
  title: string;
  subtitle?: string;
}): ReactElement {
  const { user } = useSignIn();
  const [choosing, setChoosing] = useState(false);
  const { save: handOver } = useSave(async () => {
    if (user.role === 'parent' && !(await hasPin(user.id))) setChoosing(true);
    else await stepAway();
  });
  return (
    <>
      <Row icon={ArrowLeftRight} title={title} subtitle={subtitle} onPress={handOver} />
      {choosing && <ChoosePinSheet onChosen={stepAway} onClose={() => setChoosing(false)} />}
    </>
  );
}
