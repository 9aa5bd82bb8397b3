import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/lib/describeError';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  error: unknown;
  /** Replaces the description of `error`. */
  message?: string;
  onRetry(): void;
  children?: ReactNode;
}

export function ErrorState({
  title,
  error,
  message,
  onRetry,
  children,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={title}
      message={message ?? describeError(error)}
      action={{ label: t('common.retry'), icon: 'refresh-outline', onPress: onRetry }}
    >
      {children}
    </EmptyState>
  );
}
