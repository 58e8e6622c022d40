import type { SignIn } from '@ksg/core';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { PinPad } from '@/components/family/PinPad';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useSave } from '@/hooks/useSave';
import { haptics } from '@/lib/haptics';
import { hasPin, tryPin } from '@/lib/session/pin';
import { openPerson } from '@/lib/session/session';

type Props = { parent: SignIn; onClose: () => void };

export function EnterPinSheet({ parent, onClose }: Props): ReactElement {
  const { id, display_name } = parent.user;
  const [usable, setUsable] = useState(true);
  const [error, setError] = useState<string>();
  useEffect(() => void hasPin(id).then(setUsable), [id]);

  const { save: check } = useSave(async (pin: string) => {
    const { right, triesLeft } = await tryPin(parent, pin);
    if (right) return openPerson(parent);
    haptics.error();
    setUsable(triesLeft > 0);
    setError(`That’s not it. ${triesLeft === 1 ? '1 try' : `${triesLeft} tries`} left.`);
  });

  function signInAgain(): void {
    onClose();
    router.push('/sign-in?role=parent');
  }

  return (
    <Sheet visible title={`${display_name}’s PIN`} onClose={onClose}>
      {usable ? (
        <PinPad prompt="Enter your PIN." error={error} onFilled={check} />
      ) : (
        <Notice
          message={`${display_name} needs to sign in again, and can then choose a new PIN.`}
        />
      )}
      <Button
        variant={usable ? 'quiet' : 'primary'}
        label={usable ? 'Forgot it? Sign in again' : 'Sign in again'}
        onPress={signInAgain}
      />
    </Sheet>
  );
}
