import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { AlbumFormat, AlbumList, Grade, PersonalFields } from '../types/album';

export const LIST_LABELS: Record<AlbumList, string> = {
    collection: 'Collection',
    wishlist: 'Wish List',
};

export const FORMAT_LABELS: Record<AlbumFormat, string> = { cd: 'CD', vinyl: 'Vinyl' };

export const GRADE_LABELS: Record<Grade, string> = {
    M: 'Mint',
    NM: 'Near Mint',
    'VG+': 'Very Good Plus',
    VG: 'Very Good',
    'G+': 'Good Plus',
    G: 'Good',
    F: 'Fair',
    P: 'Poor',
};

/** Joins the non-empty `parts`: "Vinyl · 1959 · Columbia". */
export const joinDetails = (parts: (string | number | false | null | undefined)[]): string =>
    parts.filter(Boolean).join(' · ');

/** Returns "1 album" or "2,500 albums". */
export const formatCount = (count: number, singular: string, plural = `${singular}s`): string =>
    `${count.toLocaleString()} ${count === 1 ? singular : plural}`;

/** Formats an ISO date or timestamp as "Mar 4, 2026". */
export const formatDate = (isoDate: string): string => format(parseISO(isoDate), 'MMM d, yyyy');

/** Returns the media grade, then the sleeve grade: "VG+ / VG". */
export const formatGrades = ({
    mediaGrade,
    sleeveGrade,
}: Pick<PersonalFields, 'mediaGrade' | 'sleeveGrade'>): string | null => {
    if (!sleeveGrade) {
        return mediaGrade;
    }
    return mediaGrade ? `${mediaGrade} / ${sleeveGrade}` : `Sleeve ${sleeveGrade}`;
};
