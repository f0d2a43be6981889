import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Account } from '../../engine/model';

export type SignInCredential =
  | { providerId: 'google.com'; idToken: string }
  | { providerId: 'apple.com'; idToken: string; rawNonce: string; authorizationCode: string };

export interface SignInButtonProps {
  style: StyleProp<Pick<ViewStyle, 'width' | 'height'>>;
  onPress(): void;
}

export interface SignInProvider {
  id: Account['providerId'];
  /** The provider's own button, which its brand rules require. May suspend while it loads. */
  Button: ComponentType<SignInButtonProps>;
  /** Shows the provider's sheet. Resolves with null if the user cancels. */
  requestCredential(): Promise<SignInCredential | null>;
}
