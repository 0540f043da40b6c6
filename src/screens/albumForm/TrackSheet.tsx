import { useState, type ReactElement } from 'react';

import { Sheet } from '../../components';
import { useConfirmDiscard } from '../../hooks/useDiscardPrompt';
import type { TrackDraft } from '../../types/album';
import { MAX_TRACK_COUNT } from '../../utils/limits';
import { appendTrack, removeTrack, suggestNextTrack, updateTrack } from '../../utils/trackEditing';
import { TrackForm } from './TrackForm';

interface TrackSheetProps {
    tracks: TrackDraft[];
    /** The index in `tracks` to edit, or `tracks.length` to add tracks. */
    initialIndex: number;
    onChange: (tracks: TrackDraft[]) => void;
    onClosed: () => void;
}

/** Opens when it mounts. */
export const TrackSheet = ({
    tracks,
    initialIndex,
    onChange,
    onClosed,
}: TrackSheetProps): ReactElement => {
    const [isOpen, setIsOpen] = useState(true);
    const [isDirty, setIsDirty] = useState(false);
    const [editedTrack] = useState(tracks[initialIndex]);
    const confirmDiscard = useConfirmDiscard();

    const requestClose = async (): Promise<void> => {
        if (!isDirty || (await confirmDiscard())) {
            setIsOpen(false);
        }
    };

    const removeAndClose = (track: TrackDraft): void => {
        onChange(removeTrack(tracks, track));
        setIsOpen(false);
    };

    return (
        <Sheet
            isOpen={isOpen}
            title={editedTrack ? 'Edit Track' : `Track ${tracks.length + 1}`}
            onClose={requestClose}
            onClosed={onClosed}
        >
            <TrackForm
                initialTrack={editedTrack ?? suggestNextTrack(tracks)}
                canAddNext={!editedTrack && tracks.length + 1 < MAX_TRACK_COUNT}
                onSave={(input) =>
                    onChange(
                        editedTrack
                            ? updateTrack(tracks, editedTrack, input)
                            : appendTrack(tracks, input),
                    )
                }
                onRemove={editedTrack && (() => removeAndClose(editedTrack))}
                onDone={() => setIsOpen(false)}
                onDirtyChange={setIsDirty}
            />
        </Sheet>
    );
};
