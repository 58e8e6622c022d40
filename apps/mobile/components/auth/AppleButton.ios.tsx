import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { LoadingState } from '@/components/LoadingState';
import { radius, size } from '@/constants/layout';
import { useSave } from '@/hooks/useSave';
import { useTheme } from '@/hooks/useTheme';
import { useGetSignInOptionsQuery } from '@/lib/api/authApi';
import { toast } from '@/lib/toast';
import type { AppleButtonProps } from './AppleButton';

export function AppleButton({ onProof }: AppleButtonProps): ReactElement | null {
  const { scheme } = useTheme();
  const { data: options } = useGetSignInOptionsQuery();
  const { save, saving } = useSave(async () => {
    const nonce = randomUUID();
    const credential = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    }).catch(({ code }: { code?: string }) => {
      if (code !== 'ERR_REQUEST_CANCELED') toast.error('Apple sign-in didn’t work. Try e-mail.');
    });
    if (!credential) return;
    const proof = {
      identity_token: credential.identityToken ?? '',
      authorization_code: credential.authorizationCode ?? '',
      nonce,
    };
    await onProof(proof, credential.fullName?.givenName ?? undefined);
  });

  if (!options?.apple) return null;
  if (saving) return <LoadingState label="Signing in" />;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle[scheme === 'dark' ? 'WHITE' : 'BLACK']}
      cornerRadius={radius.card}
      onPress={() => void save()}
      style={{ height: size.touch }}
    />
  );
}
