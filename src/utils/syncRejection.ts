import { FIELD_LABELS } from './albumComparison';

interface Rejection {
    message: string;
    /** Messages by path, such as `releaseYear` or `tracks.2.title`. */
    fields?: Record<string, string[]> | null;
}

const getPathLabel = (path: string): string => {
    const [fieldName, trackIndex] = path.split('.');
    if (fieldName === 'tracks') {
        return trackIndex ? `Track ${Number(trackIndex) + 1}` : 'Tracks';
    }
    return FIELD_LABELS[fieldName as keyof typeof FIELD_LABELS] ?? fieldName;
};

/** Explains why the server rejected an album, naming its fields as the form does. */
export const describeRejection = (rejection: Rejection | undefined): string => {
    const fieldMessages = Object.entries(rejection?.fields ?? {}).map(
        ([path, messages]) =>
            `${getPathLabel(path)}: ${messages.join(' ').replace(/^(Input|String|List) should/, 'should')}`,
    );
    return fieldMessages.join('\n') || rejection?.message || "This album couldn't be saved.";
};
