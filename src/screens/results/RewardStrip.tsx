import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { coin, gem } from '../../assets/art/common';
import { AppText } from '../../components/AppText';
import { Picture } from '../../components/Picture';
import { formatCount } from '../../engine/words';
import { palette, radii, spacing } from '../../styles/theme';

const COUNT_UP_INTERVAL_MS = 90;

function Reward({ picture, text }: { picture: number; text: string }): ReactNode {
  return (
    <View style={styles.reward}>
      <Picture source={picture} size={34} />
      <AppText variant="heading" color={palette.ink}>
        {text}
      </AppText>
    </View>
  );
}

export function RewardStrip({ coins, gems }: { coins: number; gems: number }): ReactNode {
  const [shownCoins, setShownCoins] = useState(0);
  useEffect(() => {
    if (shownCoins >= coins) return undefined;
    const timer = setTimeout(() => setShownCoins(shownCoins + 1), COUNT_UP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [shownCoins, coins]);

  return (
    <View
      accessible
      role="img"
      aria-label={`You earned ${formatCount(coins, 'coin')} and ${formatCount(gems, 'gem')}`}
      style={styles.strip}
    >
      <Reward picture={coin} text={formatCount(shownCoins, 'coin')} />
      <Reward picture={gem} text={formatCount(gems, 'gem')} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.large,
    padding: 10,
    borderRadius: radii.medium,
    backgroundColor: palette.cream,
  },
  reward: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
