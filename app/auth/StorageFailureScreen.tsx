import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { MessageScreen } from '@/components/ui/MessageScreen';
import { classifyStorageError } from '@/lib/database/storageErrors';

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
  const message =
    classifyStorageError(error) === 'unknown' ? t('errors.unknownStorageFailure') : undefined;
  return (
    <MessageScreen>
      <ErrorState
        title={t('errors.storageTitle')}
        error={error}
        message={message}
        onRetry={onRetry}
      >
        {onSignOut && <Button label={t('auth.signOut')} variant="text" onPress={onSignOut} />}
      </ErrorState>
    </MessageScreen>
  );
}
