import { ALBUM_FORMATS, ALBUM_LISTS } from '../types/album';
import { FORMAT_LABELS, LIST_LABELS } from '../utils/labels';

/** One choice of a SegmentedControl or an OptionSheet. */
export interface Option<Value> {
    value: Value;
    label: string;
    /** Shown by OptionSheet only. */
    description?: string;
}

export const FORMAT_OPTIONS = ALBUM_FORMATS.map((value) => ({
    value,
    label: FORMAT_LABELS[value],
}));

export const LIST_OPTIONS = ALBUM_LISTS.map((value) => ({ value, label: LIST_LABELS[value] }));
