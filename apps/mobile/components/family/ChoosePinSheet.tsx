import { useState, type ReactElement } from 'react';
import { Sheet } from '@/components/Sheet';
import { useSave } from '@/hooks/useSave';
import { useSignIn } from '@/hooks/useSession';
import { choosePin, PIN_LENGTH } from '@/lib/session/pin';
import { PinPad } from './PinPad';

type Props = { onChosen: () => void; onClose: () => void };

const FIRST_PROMPT = `${PIN_LENGTH} digits that keep kids out of your side of the app on this device.`;

export function ChoosePinSheet({ onChosen, onClose }: Props): ReactElement {
  const parent = useSignIn();
  const [first, setFirst] = useState<string>();
  const [error, setError] = useState<string>();
  const { save } = useSave((pin: string) => choosePin(parent, pin).then(onChosen));

  function take(pin: string): void {
    if (pin === first) return void save(pin);
    setError(first && 'Those didn’t match. Choose your PIN again.');
    setFirst(first ? undefined : pin);
  }

  return (
    <Sheet visible title="Choose a PIN" onClose={onClose}>
      <PinPad prompt={first ? 'Enter it once more.' : FIRST_PROMPT} error={error} onFilled={take} />
    </Sheet>
  );
}
