import type { MapPage } from '@/contract/maps';

import { createLibraryMaps, selectListedMaps } from './libraryMap';

function buildPage(...titles: string[]): MapPage {
  const modified = '2027-01-08T00:00:00.000Z';
  const maps = titles.map((title) => ({
    id: title,
    title,
    modified,
    thumbnailUrl: null,
    extent: null,
  }));
  return { maps, nextCursor: null };
}

function searchTitles(searchText: string, unfilteredPage: MapPage, resultPage: MapPage): string[] {
  const maps = selectListedMaps({
    searchText,
    downloadedMaps: [],
    unfilteredPages: [unfilteredPage],
    resultPages: [resultPage],
    isResultOutdated: false,
  });
  return createLibraryMaps(maps, []).map(({ title }) => title);
}

it('finds a listed map by part of a word, without its accent, when the portal finds none', () => {
  expect(searchTitles('EGOU', buildPage('Égouts nord', 'Gaz'), buildPage())).toEqual([
    'Égouts nord',
  ]);
});

it('lists a map once when both the device and the portal find it', () => {
  expect(searchTitles('gas', buildPage('Gas'), buildPage('Gas', 'Gas valves'))).toEqual([
    'Gas',
    'Gas valves',
  ]);
});
