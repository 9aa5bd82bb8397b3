import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { LiveText } from '@/components/ui/LiveText';
import { Spinner } from '@/components/ui/Spinner';
import type { Place } from '@/contract/places';
import type { LatLon } from '@/domain/geodesy/localFrame';
import { usePlaceSearch } from '@/hooks/usePlaceSearch';
import { describeError } from '@/lib/describeError';
import { i18n } from '@/lib/i18n/i18n';
import type { ViewportStore } from '@/stores/viewportStore';

interface PlaceResultsProps {
  text: string;
  store: ViewportStore;
  onSelect(place: Place): void;
}

/** Names the hemispheres, so that a forgotten minus sign shows before the map moves. */
function describePosition({ lat, lon }: LatLon): string {
  const angles = [
    { hemisphere: lat < 0 ? 'south' : 'north', valueDeg: lat },
    { hemisphere: lon < 0 ? 'west' : 'east', valueDeg: lon },
  ] as const;
  return angles
    .map(({ hemisphere, valueDeg }) =>
      i18n.t(`map2d.search.coordinates.${hemisphere}`, { value: Math.abs(valueDeg).toFixed(6) }),
    )
    .join(', ');
}

/** Without an icon it shows a spinner. */
function Notice({
  icon,
  text,
  children,
}: {
  icon?: IconName;
  text: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View className="min-h-12 flex-row items-center gap-3">
      {icon ? <Icon name={icon} color="heading" /> : <Spinner />}
      <LiveText variant="caption" className="flex-1">
        {text}
      </LiveText>
      {children}
    </View>
  );
}

export function PlaceResults({ text, store, onSelect }: PlaceResultsProps): ReactNode {
  const { t } = useTranslation();
  const search = usePlaceSearch(text, () => store.getState().viewport.center);

  switch (search.status) {
    case 'loading':
      return <Notice text={t('map2d.search.loading')} />;
    case 'offline':
    case 'demo':
      return <Notice icon="cloud-offline-outline" text={t(`map2d.search.${search.status}`)} />;
    case 'invalidCoordinates':
      return (
        <Notice icon="alert-circle-outline" text={t(`map2d.search.problems.${search.problem}`)} />
      );
    case 'error':
      return (
        <Notice
          icon="alert-circle-outline"
          text={t('map2d.search.failed', { cause: describeError(search.error) })}
        >
          <Button
            label={t('common.retry')}
            variant="secondary"
            isCompact
            onPress={search.retrySearch}
          />
        </Notice>
      );
    case 'coordinates': {
      const name = describePosition(search.position);
      return (
        <ListRow
          title={name}
          subtitle={t('map2d.search.goToCoordinates')}
          leading={<Icon name="navigate-outline" color="heading" />}
          onPress={() => onSelect({ name, ...search.position })}
        />
      );
    }
    case 'ready':
      if (search.places.length === 0) {
        return <Notice icon="search-outline" text={t('map2d.search.noResults')} />;
      }
      return search.places.map((place, index) => (
        <ListRow
          key={index}
          title={place.name}
          leading={<Icon name="location-outline" color="heading" />}
          onPress={() => onSelect(place)}
        />
      ));
  }
}
