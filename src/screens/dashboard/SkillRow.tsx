import type { ReactNode } from 'react';
import { Picture } from '../../components/Picture';
import { PictureRow } from '../../components/PictureRow';
import { SKILL_ICONS } from '../../data/skillIcons';
import { getSkill, type SkillId } from '../../data/skills';

interface SkillRowProps {
  skillId: SkillId;
  subtitle: string;
  onOpenSkill(skillId: SkillId): void;
}

export function SkillRow({ skillId, subtitle, onOpenSkill }: SkillRowProps): ReactNode {
  return (
    <PictureRow
      picture={<Picture source={SKILL_ICONS[skillId]} size={32} />}
      title={getSkill(skillId).name}
      subtitle={subtitle}
      onPress={() => onOpenSkill(skillId)}
    />
  );
}
