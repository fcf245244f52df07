import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useSendCodeMutation, useVerifyCodeMutation } from '../../services/api/auth';
import { startSession } from '../../store/sessionThunks';
import { useResendCountdown } from './useResendCountdown';

export function useCodeCheck(email) {
  const dispatch = useDispatch();
  const [verifyCode, { isLoading: isVerifying }] = useVerifyCodeMutation();
  const [sendCode, { isLoading: isResending }] = useSendCodeMutation();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);
  const { secondsUntilResend, restartCountdown } = useResendCountdown();

  function changeCode(newCode) {
    setCode(newCode);
    setErrorMessage(null);
  }

  async function submitCode(completeCode) {
    const { data, error } = await verifyCode({ email, code: completeCode });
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
      setCode('');
      restartCountdown();
    }
    return !error;
  }

  return {
    code,
    errorMessage,
    isVerifying,
    isResending,
    secondsUntilResend,
    changeCode,
    submitCode,
    resendCode,
  };
}
