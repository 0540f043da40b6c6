import { listUsedValues } from '../services/albums/usedValues';
import type { SuggestedField } from '../types/album';
import { normalizeText } from '../utils/text';
import { useAlbumQuery } from './useAlbumQuery';

const MAX_SUGGESTION_COUNT = 8;

/** Returns the values of `field` already in use that complete `text`. */
export const useSuggestions = (field: SuggestedField, text: string): string[] => {
    const { data: usedValues = [] } = useAlbumQuery(['usedValues', field], ({ database }) =>
        listUsedValues(database.executor, field),
    );
    if (usedValues.includes(text)) {
        return [];
    }
    const normalizedText = normalizeText(text);
    return usedValues
        .filter((value) => normalizeText(value).includes(normalizedText))
        .slice(0, MAX_SUGGESTION_COUNT);
};
