import {
    impactAsync,
    notificationAsync,
    NotificationFeedbackType,
    selectionAsync,
} from 'expo-haptics';

import type { HapticService } from '../../types/services';
import { logError } from '../../utils/errors';

const EFFECTS = {
    selection: selectionAsync,
    impact: impactAsync,
    success: (): Promise<void> => notificationAsync(NotificationFeedbackType.Success),
    warning: (): Promise<void> => notificationAsync(NotificationFeedbackType.Warning),
};

export const createHapticService = (): HapticService => ({
    play(effect) {
        EFFECTS[effect]().catch(logError);
    },
});
