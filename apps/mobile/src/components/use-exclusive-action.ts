import { useRef, useState } from 'react';

/** `runExclusively` ignores a call while an earlier action is running. The action handles its own errors. */
export function useExclusiveAction() {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  function runExclusively(action: () => Promise<unknown>): void {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    void action().finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  return { isRunning, runExclusively };
}
