import type { FeedbackActions } from '../store/feedbackStore';
import type { HapticService } from '../types/services';
import { useRuntime } from './useRuntime';

/** Returns the toast and dialog actions. They keep their identity between renders. */
export const useFeedback = (): FeedbackActions => useRuntime().feedbackStore.getInitialState();

export const useHaptics = (): HapticService => useRuntime().services.haptics;
