import { SECOND_MS } from '@stoopside/domain/durations';
import { useEffect, useState } from 'react';

const RESEND_DELAY_SECONDS = 30;

/** Counts down against the clock, because timers pause while the member is in their mail app. */
export function useResendCountdown() {
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  const elapsedSeconds = Math.max(0, Math.floor((now - sentAt) / SECOND_MS));
  return {
    secondsUntilResend: Math.max(0, RESEND_DELAY_SECONDS - elapsedSeconds),
    restartCountdown: () => setSentAt(Date.now()),
  };
}
