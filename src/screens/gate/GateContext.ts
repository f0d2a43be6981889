import { createContext, useContext } from 'react';

export interface OpenGate {
  /** Runs `task` without closing the gate on backgrounding, which a sign-in sheet causes. */
  keepOpenDuring<T>(task: () => Promise<T>): Promise<T>;
}

export const GateContext = createContext<OpenGate | null>(null);

export function useOpenGate(): OpenGate {
  const gate = useContext(GateContext);
  if (!gate) throw new Error('useOpenGate requires a GateContext provider');
  return gate;
}
