import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { MessageScreen } from '@/components/ui/MessageScreen';

interface StorageFailureScreenProps {
  error: unknown;
  onRetry(): void;
  /** Offered when only one account's database is affected. */
  onSignOut?(): void;
}

export function StorageFailureScreen({
  error,
  onRetry,
  onSignOut,
}: StorageFailureScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageScreen>
      <ErrorState title={t('errors.storageTitle')} error={error} onRetry={onRetry}>
        {onSignOut && <Button label={t('auth.signOut')} variant="text" onPress={onSignOut} />}
      </ErrorState>
    </MessageScreen>
  );
}
