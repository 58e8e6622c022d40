import type { ReactElement } from 'react';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { CodeForm } from '@/components/CodeForm';
import { useNewcomer } from '@/hooks/useNewcomer';
import { useEnterKidCodeMutation } from '@/lib/api/authApi';

export default function KidCode(): ReactElement {
  const { enter } = useNewcomer();
  const [enterCode] = useEnterKidCodeMutation();
  return (
    <AuthScreen
      headline={['Welcome', 'back!']}
      message="Ask a parent for your sign-in code. They find it in Settings, under Kids and parents."
    >
      <CodeForm
        label="Sign-in code"
        onSubmit={(code) => enterCode({ code }).unwrap().then(enter)}
      />
    </AuthScreen>
  );
}
