import { useEffect, useState } from 'react';
import { DomainError } from '@batchslate/functions/domain/errors';
import { useAction } from '../../hooks/useAction';
import { signInWithToken } from '../../services/firebase/auth';
import { callFunction } from '../../services/firebase/callables';

/** Counts against the clock, because timers stop while the person is in their mail app. */
function useCountdown() {
  const [endsAt, setEndsAt] = useState(0);
  const [secondsLeft, setSecondsLeft] = useState(0);
  useEffect(() => {
    const updateSecondsLeft = () => setSecondsLeft(Math.max(0, Math.ceil((endsAt - Date.now()) / 1000)));
    updateSecondsLeft();
    const timer = setInterval(updateSecondsLeft, 1000);
    return () => clearInterval(timer);
  }, [endsAt]);
  return [secondsLeft, (seconds) => setEndsAt(Date.now() + seconds * 1000)];
}

/** `step` is "email", "code", "institute" or "opening". The server validates the input. */
export function useSignIn() {
  const [step, setStep] = useState('email');
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [accounts, setAccounts] = useState([]);
  const [error, setError] = useState(null);
  const [resendSeconds, startCountdown] = useCountdown();
  const action = useAction((message, failure) => {
    setError(message);
    // A refused code makes way for the next one; after a lost connection it is still good.
    if (failure instanceof DomainError) setCode('');
  });

  function runStep(runTask) {
    setError(null);
    return action.run(runTask);
  }

  async function requestCode() {
    const { resendAfterSeconds } = await callFunction('requestCode', { email }).catch((requestError) => {
      // A code sent moments ago is still valid, so the person can go on and enter it.
      if (requestError.details?.isCodeUsable) return requestError.details;
      throw requestError;
    });
    startCountdown(resendAfterSeconds);
    setCode('');
    setStep('code');
  }

  async function openAccount({ token }) {
    await signInWithToken(token);
    setStep('opening');
  }

  async function verifyCode(enteredCode) {
    const result = await callFunction('verifyCode', { email, code: enteredCode });
    // The code is now spent. If opening fails, this step offers the account again.
    setAccounts(result.accounts);
    setStep('institute');
    if (result.accounts.length === 1) await openAccount(result.accounts[0]);
  }

  return {
    step,
    email,
    setEmail,
    code,
    setCode,
    accounts,
    error,
    resendSeconds,
    isBusy: action.isRunning,
    requestCode: () => runStep(requestCode),
    verifyCode: (enteredCode) => runStep(() => verifyCode(enteredCode)),
    chooseAccount: (account) => runStep(() => openAccount(account)),
    changeEmail: () => runStep(() => setStep('email')),
  };
}
