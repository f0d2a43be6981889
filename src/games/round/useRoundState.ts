import { startTransition, useEffect, useState } from 'react';
import type { RoundModel, RoundState } from './roundModel';

/** The model's state. A judged answer renders as a transition, so VerdictStamp paints before the scene plays out. */
export function useRoundState(model: RoundModel<unknown, unknown>): RoundState<unknown, unknown> {
  const [state, setState] = useState(model.getState);
  useEffect(
    () =>
      model.subscribe(() => {
        const nextState = model.getState();
        if (nextState.phase === 'right' || nextState.phase === 'wrong')
          startTransition(() => setState(nextState));
        else setState(nextState);
      }),
    [model],
  );
  return state;
}
