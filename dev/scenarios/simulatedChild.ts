import type { PetId } from '../../src/data/pets';
import type { SkillId } from '../../src/data/skills';
import { createExplorer } from '../../src/engine/explorer';
import type { AnswerReport, Explorer, UpdateContext } from '../../src/engine/model';
import {
  addPlayTime,
  closeSession,
  recordAnswer,
  startSession,
  type Activity,
} from '../../src/engine/sessions';
import { getSkillProgress } from '../../src/engine/skillProgress';
import type { HistoryEntries } from '../../src/services/storage/history';
import { MAX_RECENT_DAYS } from '../../src/store/persistence';

export const SCENARIO_DEVICE_ID = '5cea0000-0000-4000-8000-000000000000';
export const DAY_MS = 86_400_000;
const ANSWER_SECONDS = 9;

/** A boolean is shorthand for `{ correct }`. */
export type SimulatedAnswer = boolean | Pick<AnswerReport, 'correct' | 'slip' | 'factKey'>;

export function repeatAnswer(correct: boolean, count: number): boolean[] {
  return Array<boolean>(count).fill(correct);
}

/** Plays through the real engine on its own clock, so a scenario's totals add up. */
export class SimulatedChild {
  explorer: Explorer;
  now: number;
  readonly history: HistoryEntries = { sessions: [], days: [] };

  constructor(nickname: string, petId: PetId, startTime: number) {
    this.now = startTime;
    this.explorer = createExplorer({ id: crypto.randomUUID(), nickname, petId }, startTime);
  }

  applyUpdate(update: (explorer: Explorer, context: UpdateContext) => Explorer): void {
    this.explorer = update(this.explorer, { now: this.now, deviceId: SCENARIO_DEVICE_ID });
  }

  playSession(activity: Activity, answers: SimulatedAnswer[]): void {
    this.explorer = startSession(this.explorer, crypto.randomUUID(), activity, this.now);
    for (const answer of answers) {
      this.now += ANSWER_SECONDS * 1000;
      const level = activity.skillId ? getSkillProgress(this.explorer, activity.skillId).level : 1;
      const report = {
        level,
        responseMs: 6500,
        ...(typeof answer === 'boolean' ? { correct: answer } : answer),
      };
      this.applyUpdate((explorer, context) => recordAnswer(explorer, report, context));
    }
    this.applyUpdate((explorer, context) =>
      closeSession(addPlayTime(explorer, answers.length * ANSWER_SECONDS, context)),
    );
    this.archiveHistory();
  }

  playRound(skillId: SkillId, answers: SimulatedAnswer[]): void {
    this.playSession({ skillId, trickId: null }, answers);
  }

  /** Arrives at `level` with no streak. Arriving at level 5 without a miss also masters the skill. */
  reachLevel(skillId: SkillId, level: number): void {
    while (getSkillProgress(this.explorer, skillId).level < level)
      this.playRound(skillId, repeatAnswer(true, 5));
    while (getSkillProgress(this.explorer, skillId).level > level)
      this.playRound(skillId, repeatAnswer(false, 3));
  }

  masterSkill(skillId: SkillId): void {
    while (!getSkillProgress(this.explorer, skillId).mastered)
      this.playRound(skillId, repeatAnswer(true, 10));
  }

  private archiveHistory(): void {
    const { unarchivedSessions, dailyPlay } = this.explorer;
    this.history.sessions.push(...unarchivedSessions);
    this.history.days.push(...dailyPlay.slice(0, -MAX_RECENT_DAYS));
    this.explorer = {
      ...this.explorer,
      unarchivedSessions: [],
      dailyPlay: dailyPlay.slice(-MAX_RECENT_DAYS),
    };
  }
}
