import { sumValues } from '../arrays';
import { advanceTimestamp } from '../explorer';
import type { Explorer, Ownership } from '../model';

function sumPrices(explorer: Explorer, currency: Ownership['currency']): number {
  const items = Object.values(explorer.ownership).filter((item) => item.currency === currency);
  return sumValues(items.map(({ pricePaid }) => pricePaid));
}

/**
 * Corrects a last-write-wins balance to earnings less prices paid, and forgives any shortfall.
 * The profile must be at least as recent as the items, or a purchase would be forgiven whose earnings are missing.
 */
export function reconcileBalance(explorer: Explorer, now: number): Explorer {
  const { profile } = explorer;
  const earnings = Object.values(profile.earningsByDevice);
  const netCoins = sumValues(earnings.map(({ coins }) => coins)) - sumPrices(explorer, 'coin');
  const netGems = sumValues(earnings.map(({ gems }) => gems)) - sumPrices(explorer, 'gem');
  const forgivenCoins = Math.max(profile.forgivenCoins, -netCoins);
  const forgivenGems = Math.max(profile.forgivenGems, -netGems);
  const coins = netCoins + forgivenCoins;
  const gems = netGems + forgivenGems;
  const isUnchanged = coins === profile.coins && gems === profile.gems;
  const balanceUpdatedAt = isUnchanged
    ? profile.balanceUpdatedAt
    : advanceTimestamp(profile.balanceUpdatedAt, now);
  return { ...explorer, profile: { ...profile, coins, gems, forgivenCoins, forgivenGems, balanceUpdatedAt } };
}
