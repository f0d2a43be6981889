import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { island } from '../../assets/art/common';
import { showToast } from '../../components/ToastHost';
import type { RootNavigation } from '../routes';

function ReturnToMap(): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  useEffect(() => {
    navigation.popTo('Tabs', { screen: 'Map' });
    showToast({
      title: 'Oops, that game tripped!',
      message: 'Your answers and coins are safe.',
      picture: island,
    });
  }, [navigation]);
  return null;
}

/** Returns to the Map when a game throws. Every answer is already in the store by then. */
export function GameBoundary({ children }: { children: ReactNode }): ReactNode {
  return <ErrorBoundary FallbackComponent={ReturnToMap}>{children}</ErrorBoundary>;
}
