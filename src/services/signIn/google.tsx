import { lazy, type ReactNode } from 'react';
import { GOOGLE_CLIENT_IDS } from '../environment';
import type { SignInButtonProps, SignInCredential, SignInProvider } from './types';

// The library throws on import where its native module is missing, as in Expo Go.
function loadLibrary(): Promise<typeof import('@react-native-google-signin/google-signin')> {
  return import('@react-native-google-signin/google-signin');
}

const GoogleButton = lazy(async () => {
  const { GoogleSigninButton } = await loadLibrary();
  function WideButton(props: SignInButtonProps): ReactNode {
    return <GoogleSigninButton size={GoogleSigninButton.Size.Wide} color="light" {...props} />;
  }
  return { default: WideButton };
});

async function requestCredential(): Promise<SignInCredential | null> {
  const { GoogleSignin } = await loadLibrary();
  GoogleSignin.configure(GOOGLE_CLIENT_IDS);
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;
  // Firebase keeps the session. Ending Google's makes the next sign-in offer the account chooser again.
  await GoogleSignin.signOut();
  const { idToken } = response.data;
  if (!idToken) throw new Error('Google returned no idToken; check EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID');
  return { providerId: 'google.com', idToken };
}

export const googleProvider: SignInProvider = { id: 'google.com', Button: GoogleButton, requestCredential };
