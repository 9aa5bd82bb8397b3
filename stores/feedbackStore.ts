import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasErrorCode } from '@/lib/api/apiError';
import { describeError } from '@/lib/describeError';

export interface Toast {
  message: string;
  tone: 'success' | 'warning' | 'error';
  action?: { label: string; onPress(): void };
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". Null leaves only the confirm button, for a notice. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

export interface FeedbackActions {
  showToast(toast: Toast): void;
  /** Shows the cause of `error` as a toast. */
  showError(error: unknown): void;
  /** Shows a dialog and resolves to true when the user confirms. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
}

export interface FeedbackState extends FeedbackActions {
  toast: Toast | null;
  toastClearancePx: number;
  /** While a side panel is open, the toast leaves the centre for the opposite corner. */
  isSidePanelOpen: boolean;
  confirmation: (ConfirmationRequest & { submitAnswer(isConfirmed: boolean): void }) | null;
  dismissToast(): void;
  /** Keeps the current toast at least `clearancePx` above the bottom of the window. */
  raiseToast(clearancePx: number): void;
  setSidePanelOpen(isOpen: boolean): void;
  /** Removes the toast and cancels the dialog, either of which may name an account's data. */
  clearFeedback(): void;
}

export type FeedbackStore = StoreApi<FeedbackState>;

export function createFeedbackStore(): FeedbackStore {
  return createStore<FeedbackState>((set, get) => ({
    toast: null,
    toastClearancePx: 0,
    isSidePanelOpen: false,
    confirmation: null,
    showToast: (toast) => set({ toast, toastClearancePx: 0 }),
    raiseToast: (clearancePx) =>
      set({ toastClearancePx: Math.max(clearancePx, get().toastClearancePx) }),
    setSidePanelOpen: (isSidePanelOpen) => set({ isSidePanelOpen }),
    dismissToast: () => set({ toast: null }),
    showError(error) {
      // A cancellation is deliberate, and an expired session has its own message.
      if (hasErrorCode(error, 'cancelled', 'refreshRejected')) return;
      set({ toast: { message: describeError(error), tone: 'error' } });
    },
    requestConfirmation(request) {
      get().confirmation?.submitAnswer(false);
      return new Promise((resolve) => {
        function submitAnswer(isConfirmed: boolean): void {
          set({ confirmation: null });
          resolve(isConfirmed);
        }
        set({ confirmation: { ...request, submitAnswer } });
      });
    },
    clearFeedback() {
      get().confirmation?.submitAnswer(false);
      get().dismissToast();
    },
  }));
}
