import type { LayerFeature } from '@/domain/layers/layerData';
import type { MeasurementRecord } from '@/domain/measurement/measurementRecord';
import { createFeatureSnapshot, type SnapshotContext } from '@/domain/reports/featureSnapshot';
import { createFileName } from '@/domain/reports/fileNames';
import type { PhotoMetadata, ReportFile, ReportItem } from '@/domain/reports/report';
import { createZonedTime } from '@/domain/reports/zonedTime';
import type { AddItemResult } from '@/repositories/reportItemRepository';
import type { Services } from '@/services/services';

import type { ReportResources } from './reportResources';

/**
 * An item goes to the open draft, which is created when there is none. A temporary file that is
 * passed in no longer exists afterwards, whatever the result.
 */
export interface ItemActions {
  addFeature(hit: LayerFeature, userLocation: SnapshotContext): Promise<AddItemResult>;
  addMeasurement(record: MeasurementRecord, drawingUri?: string): Promise<AddItemResult>;
  /** `reportId` selects another draft than the open one. */
  addPhoto(jpegUri: string, metadata: PhotoMetadata, reportId?: string): Promise<AddItemResult>;
  removeItem(reportId: string, item: ReportItem): Promise<void>;
}

export function createItemActions(
  { files, system }: Services,
  resources: ReportResources,
): ItemActions {
  const { itemRepository, fileRepository, editStore, prepareDraft, invalidateQueries } = resources;

  async function addItem(item: ReportItem, reportId?: string): Promise<AddItemResult> {
    const result = await itemRepository.addItem(item, reportId ?? null, prepareDraft());
    await invalidateQueries();
    return result;
  }

  /** Keeps the file only when `addRow` has stored a row that refers to it. */
  async function addWithFile(
    temporaryUri: string,
    fileName: string,
    addRow: (file: ReportFile) => Promise<AddItemResult>,
  ): Promise<AddItemResult> {
    try {
      return await addRow(await fileRepository.importFile(temporaryUri, fileName));
    } finally {
      await Promise.allSettled([
        files.deleteTemporaryFile(temporaryUri),
        fileRepository.deleteUnreferencedFiles([fileName]),
      ]);
    }
  }

  return {
    addFeature: async (hit, userLocation) =>
      addItem(createFeatureSnapshot(hit, userLocation, system.locale)),
    async addMeasurement(record, drawingUri) {
      const measuredAt = createZonedTime(Date.parse(record.measuredAt));
      const item = { kind: 'measurement', id: system.createUuid(), measuredAt, record } as const;
      if (drawingUri === undefined) return addItem({ ...item, file: null });
      const fileName = createFileName('drawing', measuredAt, item.id);
      return addWithFile(drawingUri, fileName, (file) => addItem({ ...item, file }));
    },
    async addPhoto(jpegUri, metadata, reportId) {
      const item = { kind: 'photo', id: system.createUuid(), ...metadata } as const;
      const fileName = createFileName('photo', item.takenAt, item.id);
      return addWithFile(jpegUri, fileName, (file) => addItem({ ...item, file }, reportId));
    },
    async removeItem(reportId, item) {
      await itemRepository.removeItem(reportId, item);
      if (item.file) await fileRepository.deleteUnreferencedFiles([item.file.name]);
      // A separate write makes the draft the open one, so that a full disk cannot block a removal.
      await editStore.getState().editDraft(reportId);
      await invalidateQueries();
    },
  };
}
