import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '@/components/ui/Caption';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { useHasLargeText } from '@/hooks/useFontScale';
import type { MapLibrary } from '@/hooks/useMapLibrary';

interface LibraryPlaceholderProps {
  library: MapLibrary;
  columnCount: number;
  searchText: string;
  onClearSearch(): void;
}

/** What the Map Library shows while it lists no map. */
export function LibraryPlaceholder({
  library,
  columnCount,
  searchText,
  onClearSearch,
}: LibraryPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const refreshAction = {
    icon: 'refresh-outline',
    isBusy: library.isRefreshing,
    onPress: library.refresh,
  } as const;

  if (library.status === 'loading' || library.isLoadingMore) {
    return columnCount > 1 || hasLargeText ? (
      <SkeletonCards
        isGridRow
        cardCount={columnCount}
        leadingClass={hasLargeText ? 'h-28' : 'h-44'}
      />
    ) : (
      <SkeletonCards cardCount={4} leadingClass="h-[88px] w-[88px]" />
    );
  }
  if (library.status === 'error') {
    return (
      <ErrorState title={t('maps.loadFailed')} error={library.error} onRetry={library.refresh} />
    );
  }
  if (searchText !== '') {
    return (
      <EmptyState
        icon="search-outline"
        title={t('maps.noMatches.title')}
        message={t('maps.noMatches.message', { searchText })}
        action={{ label: t('maps.noMatches.action'), onPress: onClearSearch }}
      />
    );
  }
  if (library.isOfflineList) {
    return (
      <EmptyState
        icon="map-outline"
        title={t('maps.noDownloads.title')}
        message={t('maps.noDownloads.message')}
        action={{ label: t('common.retry'), ...refreshAction }}
      />
    );
  }
  return (
    <EmptyState
      icon="map-outline"
      title={t('maps.empty.title')}
      message={t('maps.empty.message')}
      action={{ label: t('common.refresh'), ...refreshAction }}
    >
      <Caption className="text-center">{t('maps.empty.hint')}</Caption>
    </EmptyState>
  );
}
