import { SECOND_MS } from '@stoopside/domain/durations';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useSendCodeMutation, useVerifyCodeMutation } from '../../services/api/auth';
import { startSession } from '../../store/sessionThunks';

const RESEND_DELAY_SECONDS = 30;

// Measured against the clock, because timers pause while the member is in their mail app.
function useResendCountdown() {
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

export function useCodeCheck(email) {
  const dispatch = useDispatch();
  const [verifyCode, { isLoading: isVerifying }] = useVerifyCodeMutation();
  const [sendCode, { isLoading: isResending }] = useSendCodeMutation();
  const [errorMessage, setErrorMessage] = useState(null);
  const { secondsUntilResend, restartCountdown } = useResendCountdown();

  async function submitCode(code) {
    const { data, error } = await verifyCode({ email, code });
    setErrorMessage(error?.message);
    if (data) {
      await dispatch(startSession(data.token));
    }
  }

  /** Resolves to whether a new code was sent. */
  async function resendCode() {
    const { error } = await sendCode({ email });
    setErrorMessage(error?.message);
    if (!error) {
      restartCountdown();
    }
    return !error;
  }

  return {
    errorMessage,
    isVerifying,
    isResending,
    secondsUntilResend,
    submitCode,
    resendCode,
    clearError: () => setErrorMessage(null),
  };
}
