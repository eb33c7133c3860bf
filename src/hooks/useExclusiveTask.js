import { useRef, useState } from 'react';

/**
 * Guards against double taps.
 *
 * @returns {[function(function(): Promise): Promise, boolean]} `runTask`, which ignores a task
 *   while another is pending, and whether one is pending.
 */
export default function useExclusiveTask() {
  // State alone would miss a second tap that arrives before the next render.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function runTask(task) {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await task();
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return [runTask, isPending];
}
