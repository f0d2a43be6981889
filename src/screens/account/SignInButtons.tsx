import { Suspense, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import type { SignInProvider } from '../../services/signIn/types';

/** A provider whose native module is missing from the build shows no button. */
export function SignInButtons({ onSelect }: { onSelect(provider: SignInProvider): void }): ReactNode {
  const { signInProviders } = useServices();
  return signInProviders.map((provider) => (
    <ErrorBoundary key={provider.id} fallback={null}>
      <Suspense fallback={<View style={styles.button} />}>
        <provider.Button style={styles.button} onPress={() => onSelect(provider)} />
      </Suspense>
    </ErrorBoundary>
  ));
}

const styles = StyleSheet.create({ button: { width: '100%', height: 52 } });
