import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AlignmentOffset } from '@/domain/positioning/alignmentOffset';
import type { Nudge } from '@/domain/positioning/nudge';
import { createAlignmentRepository } from '@/repositories/alignmentRepository';

import type { AccountResources } from '../resources';

interface AlignmentState {
  /** At most one for each web map. */
  offsets: AlignmentOffset[];
  /** The unsaved value of the open Nudge panel. */
  edit: { webMapId: string; nudge: Nudge } | null;
  editNudge(webMapId: string, nudge: Nudge): void;
  discardEdit(): void;
  /** Like `deleteOffset`, it resolves to false after it has shown a storage failure. */
  saveOffset(offset: AlignmentOffset): Promise<boolean>;
  deleteOffset(webMapId: string): Promise<boolean>;
}

export type AlignmentStore = StoreApi<AlignmentState>;

export async function createAlignmentStore(account: AccountResources): Promise<AlignmentStore> {
  const repository = createAlignmentRepository(account.database);
  const offsets = await repository.listOffsets();

  return createStore<AlignmentState>((set) => {
    async function reloadAfterWrite(write: Promise<void>): Promise<boolean> {
      try {
        await write;
        set({ offsets: await repository.listOffsets() });
        return true;
      } catch (error) {
        account.showError(error);
        return false;
      }
    }

    return {
      offsets,
      edit: null,
      editNudge: (webMapId, nudge) => set({ edit: { webMapId, nudge } }),
      discardEdit: () => set({ edit: null }),
      saveOffset: (offset) => reloadAfterWrite(repository.saveOffset(offset)),
      deleteOffset: (webMapId) => reloadAfterWrite(repository.deleteOffset(webMapId)),
    };
  });
}
