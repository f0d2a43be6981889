import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Picture } from '../../components/Picture';
import type { Badge } from '../../data/badges';
import { getBadgeProgress } from '../../engine/badges';
import type { Explorer } from '../../engine/model';
import { useTheme } from '../../styles/theme';
import { BADGE_PICTURES } from './pictures';
import { ProgressMeter } from './ProgressMeter';
import { SECTIONS } from './sections';
import { Tile } from './Tile';

interface BadgeTileProps {
  badge: Badge;
  explorer: Explorer;
  onCelebrate(message: string): void;
  onExplain(message: string): void;
}

export function BadgeTile({ badge, explorer, onCelebrate, onExplain }: BadgeTileProps): ReactNode {
  const theme = useTheme();
  const isEarned = explorer.profile.badgeIds.includes(badge.id);
  const progress = Math.min(badge.target, getBadgeProgress(explorer, badge));
  const status = isEarned ? 'Earned!' : `${progress} of ${badge.target}`;
  return (
    <Tile
      title={badge.name}
      label={`${badge.name}. ${badge.goal} ${status}`}
      art={<Picture source={BADGE_PICTURES[badge.id]} size={50} />}
      color={SECTIONS.badges.color}
      minWidth={160}
      isChecked={isEarned}
      isFaded={!isEarned}
      soundEffect={isEarned ? 'sparkle' : 'tap'}
      onPress={() => (isEarned ? onCelebrate(`${badge.name}! You did it!`) : onExplain(badge.goal))}
    >
      <AppText variant="caption" isCentered>
        {badge.goal}
      </AppText>
      <AppText variant="label" color={isEarned ? theme.rightText : theme.mutedText}>
        {status}
      </AppText>
      {!isEarned && <ProgressMeter fraction={progress / badge.target} />}
    </Tile>
  );
}
