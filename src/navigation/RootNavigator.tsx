import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { lazy, Suspense, useState, type ReactElement, type ReactNode } from 'react';
import { GameBoundary } from '../screens/game/GameBoundary';
import { SkillLaunchScreen } from '../screens/game/SkillLaunchScreen';
import { CreateExplorerScreen } from '../screens/onboarding/CreateExplorerScreen';
import { useBadgeAwards } from '../screens/pet-home/useBadgeAwards';
import { ResultsScreen } from '../screens/results/ResultsScreen';
import LessonScreen from '../screens/game/LessonScreen';
import GameScreen from '../screens/game/GameScreen';
import TrickLessonScreen from '../screens/tricks/TrickLessonScreen';
import TrickPracticeScreen from '../screens/tricks/TrickPracticeScreen';
import SwitchExplorerScreen from '../screens/profiles/SwitchExplorerScreen';
import type { RootParams } from '../screens/routes';
import { useAppSelector } from '../store/hooks';
import { selectActiveExplorer } from '../store/selectors';
import { useTheme } from '../styles/theme';
import { PauseLoopsOnBlur } from './PauseLoopsOnBlur';
import { TabNavigator } from './TabNavigator';
import { useAudioSettings } from './useAudioSettings';

const Stack = createNativeStackNavigator<RootParams>();

// Other screens use getComponent: inlineRequires defers their code too, without Suspense's 300 ms reveal delay.
const GrownUpsNavigator = lazy(() => import('./GrownUpsNavigator'));
const VideoPlayerScreen = lazy(() => import('../screens/videos/VideoPlayerScreen'));

// iOS swipes back from anywhere on the screen, which would steal a game's drags.
const GAME_OPTIONS = { gestureEnabled: false, fullScreenGestureEnabled: false, animation: 'fade' } as const;

function renderGameLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <GameBoundary>
      <PauseLoopsOnBlur>
        <Suspense>{children}</Suspense>
      </PauseLoopsOnBlur>
    </GameBoundary>
  );
}

export function RootNavigator(): ReactNode {
  const { isDark, primary, page, card, text, border } = useTheme();
  const activeProfileId = useAppSelector((state) => selectActiveExplorer(state)?.profile.id);
  const hasExplorer = activeProfileId !== undefined;
  const [isVideoOpen, setIsVideoOpen] = useState(false);
  useAudioSettings(!isVideoOpen);
  useBadgeAwards();
  const colors = { ...DefaultTheme.colors, primary, background: page, card, text, border };
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, dark: isDark, colors }}
      documentTitle={{ enabled: false }}
      onStateChange={(state) => setIsVideoOpen(state?.routes.at(-1)?.name === 'VideoPlayer')}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <Suspense>{children}</Suspense>}
      >
        {hasExplorer ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="SwitchExplorer" getComponent={() => SwitchExplorerScreen} />
            <Stack.Screen
              name="SkillLaunch"
              getComponent={() => SkillLaunchScreen}
              layout={renderGameLayout}
            />
            <Stack.Screen name="VideoPlayer" component={VideoPlayerScreen} layout={renderGameLayout} />
            {/* The key closes a running game when sync removes its explorer. */}
            <Stack.Group
              navigationKey={activeProfileId}
              screenOptions={GAME_OPTIONS}
              screenLayout={renderGameLayout}
            >
              <Stack.Screen name="Lesson" getComponent={() => LessonScreen} />
              <Stack.Screen name="Game" getComponent={() => GameScreen} />
              <Stack.Screen name="Results" getComponent={() => ResultsScreen} />
              <Stack.Screen name="TrickLesson" getComponent={() => TrickLessonScreen} />
              <Stack.Screen name="TrickPractice" getComponent={() => TrickPracticeScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="CreateExplorer" component={CreateExplorerScreen} />
        )}
        {/* A changed navigationKey removes the route when the first explorer arrives or the last is deleted. */}
        <Stack.Screen
          name="GrownUps"
          navigationKey={hasExplorer ? 'family' : 'first-launch'}
          component={GrownUpsNavigator}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
