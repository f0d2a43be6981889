import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fixtures } from '../../assets/art/pet-home';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { getPetAppearance } from '../../engine/explorer';
import type { Explorer } from '../../engine/model';
import { radii, useTheme } from '../../styles/theme';
import { BalanceBar } from './BalanceBar';
import { Furniture } from './Furniture';
import { getRoomPicture } from './pictures';
import {
  BACKDROP_FRAME,
  FIXTURES_FRAME,
  FURNITURE_PLACEMENTS,
  getFrameStyle,
  ROOM_HEIGHT,
  ROOM_WIDTH,
} from './roomLayout';
import { RoomPet } from './RoomPet';
import { SpeechBubble } from './SpeechBubble';
import type { PetReaction } from './usePetReaction';

const WINDOW_HEIGHT_FRACTION = 0.4;
const NAP_MESSAGE = 'Shh… nap time. Go and stretch!';

interface RoomProps {
  explorer: Explorer;
  reaction: PetReaction | null;
  isNapping: boolean;
  onPetPress(): void;
}

export function Room({ explorer, reaction, isNapping, onPetPress }: RoomProps): ReactNode {
  const theme = useTheme();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { profile, ownership } = explorer;
  const visibleHeight = height * WINDOW_HEIGHT_FRACTION;
  const scale = Math.min(width / ROOM_WIDTH, visibleHeight / ROOM_HEIGHT);
  const backdropStyle = getFrameStyle(BACKDROP_FRAME, scale);
  const message = isNapping ? NAP_MESSAGE : reaction?.message;

  return (
    <View style={[styles.viewport, { height: insets.top + visibleHeight, maxWidth: backdropStyle.width }]}>
      <View style={{ width: ROOM_WIDTH * scale, height: ROOM_HEIGHT * scale }}>
        <Picture source={getRoomPicture(ownership)} contentFit="fill" style={backdropStyle} />
        <Picture source={fixtures} style={getFrameStyle(FIXTURES_FRAME, scale)} />
        {FURNITURE_PLACEMENTS.filter(({ itemId }) => ownership[itemId]?.equipped).map((placement) => (
          <Furniture key={placement.itemId} placement={placement} scale={scale} />
        ))}
        {isNapping && <AnimatedView animation="fadeIn" style={[backdropStyle, styles.napOverlay]} />}
        <RoomPet
          appearance={getPetAppearance(explorer)}
          scale={scale}
          reaction={reaction}
          isNapping={isNapping}
          onPress={onPetPress}
        />
        {message !== undefined && <SpeechBubble key={message} message={message} scale={scale} />}
      </View>
      {/* The status bar's text follows the theme, and a wallpaper can be light or dark in either theme. */}
      <View style={[styles.statusBarScrim, { height: insets.top, backgroundColor: theme.page }]} />
      <BalanceBar profile={profile} />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {
    width: '100%',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderBottomLeftRadius: radii.large,
    borderBottomRightRadius: radii.large,
  },
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0, opacity: 0.7 },
  napOverlay: { backgroundColor: 'rgba(24, 20, 80, 0.55)', pointerEvents: 'none' },
});
