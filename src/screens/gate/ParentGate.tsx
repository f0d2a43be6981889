import { useEffect, useRef, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { GateContext, type OpenGate } from './GateContext';
import { GateScreen } from './GateScreen';

interface ParentGateProps {
  onBack(): void;
  children: ReactNode;
}

/** Renders `children` only after a right answer. Unmounting or backgrounding closes the gate again. */
export function ParentGate({ onBack, children }: ParentGateProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const pendingTaskCount = useRef(0);

  useEffect(() => {
    // iOS reports 'inactive' for a system prompt or Control Center; the parent is still present then.
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'background' && pendingTaskCount.current === 0) setIsOpen(false);
    });
    return () => subscription.remove();
  }, []);

  const openGate: OpenGate = {
    keepOpenDuring: (task) => {
      const result = task();
      pendingTaskCount.current += 1;
      return result.finally(() => {
        pendingTaskCount.current -= 1;
      });
    },
  };

  if (!isOpen) return <GateScreen onPass={() => setIsOpen(true)} onBack={onBack} />;
  return <GateContext value={openGate}>{children}</GateContext>;
}
