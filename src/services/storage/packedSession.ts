import * as v from 'valibot';
import { sessionLogSchema, type SessionLog } from '../../engine/model';

const { id, mode, skillId, trickId, startedAt } = sessionLogSchema.entries.session.entries;
const integer = v.pipe(v.number(), v.integer());

/** A session as a positional tuple, about a quarter of its plain JSON size. `packSession` names the columns. */
export const packedSessionSchema = v.tuple([
  id,
  mode,
  skillId,
  trickId,
  startedAt,
  integer,
  integer,
  integer,
  integer,
  v.array(v.tuple([integer, integer, integer, integer])),
]);

export type PackedSession = v.InferOutput<typeof packedSessionSchema>;

export function packSession({ session, answers }: SessionLog): PackedSession {
  return [
    session.id,
    session.mode,
    session.skillId,
    session.trickId,
    session.startedAt,
    session.endedAt - session.startedAt,
    session.activeSeconds,
    session.coinsEarned,
    session.gemsEarned,
    answers.map(({ correct, level, responseMs, at }) => [
      Number(correct),
      level,
      responseMs,
      at - session.startedAt,
    ]),
  ];
}

export function unpackSession(packed: PackedSession): SessionLog {
  const [id, mode, skillId, trickId, startedAt, durationMs, activeSeconds, coinsEarned, gemsEarned, rows] =
    packed;
  const answers = rows.map(([correct, level, responseMs, offsetMs]) => ({
    correct: correct === 1,
    level,
    responseMs,
    at: startedAt + offsetMs,
  }));
  return {
    session: {
      id,
      mode,
      skillId,
      trickId,
      startedAt,
      endedAt: startedAt + durationMs,
      activeSeconds,
      itemCount: answers.length,
      correctCount: answers.filter((answer) => answer.correct).length,
      coinsEarned,
      gemsEarned,
    },
    answers,
  };
}
