import type { FeedbackActions } from '@/stores/feedbackStore';

import { useAppScope } from './useAppScope';

/** Returns the toast and dialog actions, whose identities never change. */
export function useFeedback(): FeedbackActions {
  return useAppScope().feedbackStore.getInitialState();
}
