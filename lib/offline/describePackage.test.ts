import type { OfflinePackage, PackageCopy } from '@/domain/offline/offlinePackage';

import { ApiError } from '../api/apiError';
import { createFormatter } from '../format/formatter';
import { listOmissionNotes, listPackageNotes } from './describePackage';

const COPY: PackageCopy = {
  createdAt: '2027-01-06T12:00:00.000Z',
  byteCount: 8_400_000,
  featureCount: 9000,
  isStale: false,
  deniedLayerNames: [],
  unavailableLayerNames: [],
};

function listNotes(overrides: Partial<OfflinePackage>, isOnline = true): string[] {
  const offlinePackage: OfflinePackage = {
    id: 1,
    webMapId: 'map-1',
    extent: { xmin: 0, ymin: 0, xmax: 0.01, ymax: 0.01 },
    status: 'ready',
    progress: 1,
    copy: COPY,
    failure: null,
    ...overrides,
  };
  return listPackageNotes(offlinePackage, isOnline, createFormatter('metric', 'en-GB'));
}

describe('listPackageNotes', () => {
  it('says why an update failed and that the previous copy remains', () => {
    const failure = {
      cause: 'error',
      error: new ApiError('timeout', 'Timed out'),
      layerName: 'Gas',
    } as const;

    expect(listNotes({ status: 'failed', failure })).toEqual([
      'Gas: The server took too long to answer.',
      'Your previous copy is still usable.',
    ]);
  });

  it('says that a download queued offline continues by itself', () => {
    expect(listNotes({ status: 'queued', copy: null }, false)).toEqual([
      'It continues by itself when you are back online.',
    ]);
  });
});

describe('listOmissionNotes', () => {
  it('names every layer that a copy lacks', () => {
    const copy = { ...COPY, deniedLayerNames: ['Fibre'], unavailableLayerNames: ['Gas', 'Power'] };

    expect(listOmissionNotes(copy)).toEqual([
      'Not included, no access: Fibre',
      'Not included, service unavailable: Gas, Power',
    ]);
  });
});
