import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

import { formatCount, formatDate } from './labels';
import { countCodePoints } from './text';

const MAX_MESSAGE_LENGTH = 5_000;

/** Returns the sentence that explains why `body` is too long, or null if it fits. */
export const getMessageLengthError = (body: string): string | null => {
    const excessLength = countCodePoints(body.trim()) - MAX_MESSAGE_LENGTH;
    return excessLength > 0
        ? `A message holds ${formatCount(MAX_MESSAGE_LENGTH, 'character')}. Remove ${excessLength.toLocaleString()} or send it in parts.`
        : null;
};

/** Returns "Today, 3:04 PM", "Yesterday, 3:04 PM" or "Mar 4, 2026, 3:04 PM". */
export const formatMessageTime = (time: number): string => {
    const earlierDay = isYesterday(time) ? 'Yesterday' : formatDate(new Date(time).toISOString());
    return `${isToday(time) ? 'Today' : earlierDay}, ${format(time, 'p')}`;
};
