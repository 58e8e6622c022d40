import type { AppleSignIn } from '@ksg/core';
import type { ReactElement } from 'react';

export type AppleButtonProps = {
  /** Apple gives the name only the first time that someone signs in. */
  onProof: (proof: AppleSignIn, name?: string) => Promise<unknown>;
};

/** Only iOS has Apple sign-in. */
export function AppleButton(_: AppleButtonProps): ReactElement | null {
  return null;
}
