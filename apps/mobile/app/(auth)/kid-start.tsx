import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { NameForm } from '@/components/auth/NameForm';
import { Button } from '@/components/Button';
import { useNewcomer } from '@/hooks/useNewcomer';
import { useStartKidMutation } from '@/lib/api/authApi';

export default function KidStart(): ReactElement {
  const { params, details, enter } = useNewcomer();
  const [startKid] = useStartKidMutation();
  const { birth_year } = details;
  if (!birth_year) return <Redirect href="/birth-year" />;
  return (
    <AuthScreen
      headline={['What’s your', 'first name?']}
      message="No e-mail needed. A parent says yes next."
    >
      <NameForm
        hint="A nickname is fine. Leave out your last name."
        onSubmit={(display_name) =>
          startKid({ ...details, birth_year, display_name })
            .unwrap()
            .then(enter)
        }
      />
      <Button
        variant="quiet"
        label="I have a sign-in code"
        onPress={() => router.push({ pathname: '/kid-code', params })}
      />
      <Button
        variant="quiet"
        label="Use my e-mail instead"
        onPress={() => router.push({ pathname: '/sign-in', params })}
      />
    </AuthScreen>
  );
}
