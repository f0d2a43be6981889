import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { radii, useTheme } from '../../styles/theme';
import type { SignInButtonProps, SignInCredential, SignInProvider } from './types';

function AppleButton(props: SignInButtonProps): ReactNode {
  const { isDark } = useTheme();
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={radii.small}
      {...props}
    />
  );
}

async function requestCredential(): Promise<SignInCredential | null> {
  // Apple signs the hash into its token, and Firebase compares that with the raw nonce.
  const rawNonce = randomUUID();
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce,
    });
    if (!identityToken || !authorizationCode)
      throw new Error('Apple returned no identityToken or authorizationCode');
    return { providerId: 'apple.com', idToken: identityToken, rawNonce, authorizationCode };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

export const appleProvider: SignInProvider = { id: 'apple.com', Button: AppleButton, requestCredential };
