import { useState } from 'react';

import { describeError } from '@/lib/describeError';
import { i18n } from '@/lib/i18n/i18n';

import { useFeedback } from './useFeedback';
import { useSession } from './useSession';

type SignInAttempt = { status: 'idle' | 'pending' } | { status: 'failed'; cause: string };

interface SignInControls {
  attempt: SignInAttempt;
  submitSignIn(organizationUrl: string): Promise<void>;
}

export function useSignIn(): SignInControls {
  const { signIn } = useSession();
  const { showToast } = useFeedback();
  const [attempt, setAttempt] = useState<SignInAttempt>({ status: 'idle' });

  async function submitSignIn(organizationUrl: string): Promise<void> {
    if (attempt.status === 'pending') return;
    setAttempt({ status: 'pending' });
    try {
      await signIn(organizationUrl);
      setAttempt({ status: 'idle' });
    } catch (error) {
      setAttempt({ status: 'failed', cause: describeError(error) });
      showToast({ message: i18n.t('auth.signInFailed'), tone: 'error' });
    }
  }

  return { attempt, submitSignIn };
}
