import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';

import { PassThroughView } from '@/components/ui/PassThroughView';
import { SearchField } from '@/components/ui/SearchField';
import { SHADOWS } from '@/constants/theme';
import type { Place } from '@/contract/places';
import { useHasLargeText, useHasLargeTextOnPhone } from '@/hooks/useFontScale';
import type { ViewportStore } from '@/stores/viewportStore';

import { PlaceResults } from './PlaceResults';

interface PlaceSearchProps {
  store: ViewportStore;
  isHalfWidth?: boolean;
  /** Leaves only `children`, where a sheet covers most of the map. */
  isFieldHidden?: boolean;
  /** Receives the chosen place, and null once the text changes again. */
  onPlaceChange?(place: Place | null): void;
  /** Shown beside the field. */
  action?: ReactNode;
  /** Shown under the field and its results. With large text, a phone has room for only one of them. */
  children?: ReactNode;
}

/** The search field that floats over the top of a map. Choosing a result centres the map on it. */
export function PlaceSearch({
  store,
  isHalfWidth = false,
  isFieldHidden = false,
  onPlaceChange,
  action,
  children,
}: PlaceSearchProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const [text, setText] = useState('');
  const [isSearching, setIsSearching] = useState(false);
  const hasLargeTextOnPhone = useHasLargeTextOnPhone();
  const isResultCardOpen = isSearching && !isFieldHidden;

  // The results can take the place of the map's warnings, which a user who moves the map needs back.
  useEffect(
    () =>
      store.subscribe(({ viewport, mode }, previous) => {
        const isPanned = mode === 'manual' && viewport !== previous.viewport;
        const isZoomed = viewport.metersPerPx !== previous.viewport.metersPerPx;
        if (isPanned || isZoomed) setIsSearching(false);
      }),
    [store],
  );

  function startSearch(newText: string): void {
    setText(newText);
    setIsSearching(newText.trim() !== '');
    onPlaceChange?.(null);
  }

  function showPlace(place: Place): void {
    Keyboard.dismiss();
    setText(place.name);
    setIsSearching(false);
    store.getState().showPosition(place, 'manual');
    onPlaceChange?.(place);
  }

  return (
    <PassThroughView
      className={`absolute inset-y-0 left-0 max-w-md gap-2 p-3 ${isHalfWidth ? 'w-1/2' : 'w-full'}`}
    >
      {!isFieldHidden && (
        <PassThroughView className="flex-row items-center gap-2">
          <SearchField
            label={t('map2d.search.label')}
            accessibilityHint={t('map2d.search.hint')}
            placeholder={t(hasLargeText ? 'map2d.search.briefLabel' : 'map2d.search.label')}
            variant="floating"
            value={text}
            onChangeText={startSearch}
            onSubmitEditing={() => startSearch(text)}
            className="flex-1"
          />
          {action}
        </PassThroughView>
      )}
      {isResultCardOpen && (
        <View className="shrink rounded-card bg-surface" style={SHADOWS.floating}>
          <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
            <View className="gap-2 px-3.5 py-2">
              <PlaceResults text={text} store={store} onSelect={showPlace} />
            </View>
          </ScrollView>
        </View>
      )}
      {!(isResultCardOpen && hasLargeTextOnPhone) && children}
    </PassThroughView>
  );
}
