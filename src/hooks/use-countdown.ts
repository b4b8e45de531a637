import { useEffect, useState } from 'react';

const TICK_MS = 1000;

/** Returns the whole seconds left until `deadlineMs`, and re-renders until they reach 0. */
export function useCountdown(deadlineMs: number): number {
  const [, setTickCount] = useState(0);
  const remainingSec = getRemainingSec(deadlineMs);
  const isRunning = remainingSec > 0;

  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(() => setTickCount((count) => count + 1), TICK_MS);
    return () => clearInterval(interval);
  }, [deadlineMs, isRunning]);
  return remainingSec;
}

function getRemainingSec(deadlineMs: number): number {
  return Math.max(0, Math.ceil((deadlineMs - Date.now()) / TICK_MS));
}
