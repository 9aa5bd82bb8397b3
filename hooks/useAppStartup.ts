import { useEffect, useState } from 'react';

import type { Services } from '@/services/services';
import { openAppScope, type AppScope } from '@/stores/appScope';

type Startup =
  | { status: 'opening' }
  | { status: 'ready'; scope: AppScope }
  | { status: 'failed'; error: unknown; retryStartup(): void };

/** Opens the app's stores when the caller mounts and closes them when it unmounts. */
export function useAppStartup(services: Services): Startup {
  const [startup, setStartup] = useState<Startup>({ status: 'opening' });
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    function retryStartup(): void {
      setStartup({ status: 'opening' });
      setAttemptIndex(attemptIndex + 1);
    }
    const pendingStartup = openAppScope(services).then(
      (scope): Startup => ({ status: 'ready', scope }),
      (error: unknown): Startup => ({ status: 'failed', error, retryStartup }),
    );
    void pendingStartup.then(setStartup);
    return () => {
      void pendingStartup.then(async (result) => {
        if (result.status === 'ready') await result.scope.close();
      });
    };
  }, [services, attemptIndex]);

  return startup;
}
