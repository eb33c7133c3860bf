import { createContext, useContext, useEffect, useState } from 'react';
import {
  getDatePart,
  MILLISECONDS_PER_MINUTE,
  toLocalDateTime,
} from '../domain/dates';
import useForegroundEffect from '../hooks/useForegroundEffect';

const NowContext = createContext(null);
const TodayContext = createContext(null);

/** The local date-time at the moment of the call, for event handlers. */
export function getNow() {
  return toLocalDateTime(Date.now());
}

/** The current UTC instant, for `createdAt` and `updatedAt`. */
export function getInstant() {
  return new Date().toISOString();
}

/** The local date-time. Updates every minute and on return to the foreground. */
export function useNow() {
  return useContext(NowContext);
}

export function useToday() {
  return useContext(TodayContext);
}

export function ClockProvider({ children }) {
  const [now, setNow] = useState(getNow);

  useForegroundEffect(() => setNow(getNow()));

  useEffect(() => {
    let timeoutId;
    function scheduleUpdate() {
      const elapsedMs = Date.now() % MILLISECONDS_PER_MINUTE;
      timeoutId = setTimeout(() => {
        setNow(getNow());
        scheduleUpdate();
      }, MILLISECONDS_PER_MINUTE - elapsedMs);
    }
    scheduleUpdate();
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <NowContext value={now}>
      <TodayContext value={getDatePart(now)}>{children}</TodayContext>
    </NowContext>
  );
}
