import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { coin } from '../../assets/art/common';
import { CurrencyPill } from '../../components/CurrencyPill';
import { Picture } from '../../components/Picture';

/** The coin balance. A coin flies in from the scene when the current item has increased `coins`. */
export function Purse({ coins, itemIndex }: { coins: number; itemIndex: number }): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [itemStart, setItemStart] = useState({ coins, itemIndex });
  if (itemStart.itemIndex !== itemIndex) setItemStart({ coins, itemIndex });
  const hasEarnedCoin = coins > itemStart.coins;
  return (
    <View>
      <CurrencyPill currency="coin" amount={coins} />
      <Animated.View style={[styles.flyingCoin, hasEarnedCoin && !isMotionReduced && animations.flight]}>
        <Picture source={coin} size={26} />
      </Animated.View>
    </View>
  );
}

const animations = css.create({
  flight: {
    animationName: css.keyframes({
      from: { opacity: 1, transform: [{ translateX: -60 }, { translateY: 250 }, { scale: 0.8 }] },
      '35%': { opacity: 1, transform: [{ translateX: -60 }, { translateY: 190 }, { scale: 2.4 }] },
      to: { opacity: 1, transform: [{ translateX: 0 }, { translateY: 0 }, { scale: 1 }] },
    }),
    animationDuration: 800,
    animationTimingFunction: 'ease-in-out',
  },
});

const styles = StyleSheet.create({
  flyingCoin: { position: 'absolute', top: 7, left: 8, opacity: 0, pointerEvents: 'none' },
});
