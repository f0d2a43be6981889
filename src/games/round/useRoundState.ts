import { useEffect, useState } from 'react';
import type { RoundModel, RoundState } from './roundModel';

/** The model's state. A judged answer arrives one task late, so VerdictStamp paints before the scene re-renders. */
export function useRoundState(model: RoundModel<unknown, unknown>): RoundState<unknown, unknown> {
  const [state, setState] = useState(model.getState);
  useEffect(() => {
    const copyState = (): void => setState(model.getState());
    return model.subscribe(() => {
      const { phase } = model.getState();
      if (phase === 'right' || phase === 'wrong') setTimeout(copyState);
      else copyState();
    });
  }, [model]);
  return state;
}
