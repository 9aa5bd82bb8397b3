import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { LibraryPlaceholder } from '@/components/maps/LibraryPlaceholder';
import { MapCard } from '@/components/maps/MapCard';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Spinner } from '@/components/ui/Spinner';
import { useDevice } from '@/hooks/useDevice';
import { useMapLibrary } from '@/hooks/useMapLibrary';

import type { TabScreenProps } from '../navigation/routes';

const MIN_COLUMN_WIDTH_PX = 300;

export function MapLibraryScreen({ navigation }: TabScreenProps): ReactElement {
  const { t } = useTranslation();
  const { isOnline } = useDevice();
  const [searchText, setSearchText] = useState('');
  const library = useMapLibrary(searchText);
  const columnCount = Math.max(1, Math.floor(useWindowDimensions().width / MIN_COLUMN_WIDTH_PX));

  return (
    <Screen title={t('common.tabs.MapLibrary')}>
      {library.isOfflineList && (
        <Banner
          isFullWidth
          icon="cloud-offline-outline"
          message={isOnline ? t('maps.unreachableBanner') : t('maps.offlineBanner')}
        />
      )}
      <SearchField
        label={t('maps.search')}
        value={searchText}
        onChangeText={setSearchText}
        className="px-4 pb-1.5 pt-4"
      />
      <FlatList
        // FlatList cannot change its column count while it is mounted.
        key={columnCount}
        testID="map-list"
        numColumns={columnCount}
        data={library.maps}
        renderItem={({ item: map }) => (
          <View className="p-1.5" style={{ width: `${100 / columnCount}%` }}>
            <MapCard
              map={map}
              onPress={() =>
                navigation.navigate('MapDetail', { webMapId: map.id, title: map.title })
              }
            />
          </View>
        )}
        ListEmptyComponent={
          <View className="grow p-1.5">
            <LibraryPlaceholder
              library={library}
              columnCount={columnCount}
              searchText={searchText.trim()}
              onClearSearch={() => setSearchText('')}
            />
          </View>
        }
        ListFooterComponent={library.isLoadingMore && library.maps.length > 0 ? <Spinner /> : null}
        refreshing={library.isRefreshing}
        onRefresh={library.refresh}
        onEndReached={library.loadMore}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 10, paddingBottom: 12 }}
      />
    </Screen>
  );
}
