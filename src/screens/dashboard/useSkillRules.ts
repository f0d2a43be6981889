import { useEffect, useState } from 'react';
import type { SkillId } from '../../data/skills';
import { GAME_TABLE } from '../../games/gameTable';
import type { Game } from '../../games/types';
import { ignoreFailure } from '../../services/ignoreFailure';

/** Loads a skill's rules without its scene. Callers render the recorded figures while it is undefined. */
export function useSkillRules(skillId: SkillId): Game['rules'] | undefined {
  const [rulesBySkillId, setRulesBySkillId] = useState<Partial<Record<SkillId, Game['rules']>>>({});
  useEffect(() => {
    void ignoreFailure(async () => {
      const rules = await GAME_TABLE[skillId].loadRules();
      setRulesBySkillId((loaded) => ({ ...loaded, [skillId]: rules }));
    });
  }, [skillId]);
  return rulesBySkillId[skillId];
}
