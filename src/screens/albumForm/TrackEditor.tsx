import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { AppText, Button, Chip, IconButton } from '../../components';
import { SPACING } from '../../theme';
import type { AlbumFormat, TrackDraft } from '../../types/album';
import { MAX_TRACK_COUNT } from '../../utils/limits';
import { swapWithNextTrack } from '../../utils/trackEditing';
import { buildTrackRows } from '../../utils/trackRows';
import { TrackListRow } from '../detail/TrackListRow';
import { useListPadding } from '../shared/useListPadding';
import { TrackSheet } from './TrackSheet';

/** Keeps the error text and the suggestions below the focused field above the keyboard. */
const KEYBOARD_OFFSET = 96;

const FormScrollView = (props: ComponentProps<typeof KeyboardAwareScrollView>): ReactElement => (
    <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_OFFSET} />
);

interface TrackEditorProps {
    tracks: TrackDraft[];
    format: AlbumFormat;
    onChange: (tracks: TrackDraft[]) => void;
    /** The rest of the form. It is the list's header, so that a box set's rows are virtualized. */
    children: ReactNode;
}

export const TrackEditor = ({
    tracks,
    format,
    onChange,
    children,
}: TrackEditorProps): ReactElement => {
    const [editedIndex, setEditedIndex] = useState<number | null>(null);
    const [isReordering, setIsReordering] = useState(false);
    const rows = useMemo(() => buildTrackRows(tracks, format), [tracks, format]);

    const renderMoveButtons = (title: string, index: number): ReactElement => (
        <>
            <IconButton
                variant="plain"
                icon="arrow-up"
                label={`Move ${title} up`}
                isDisabled={index === 0}
                onPress={() => onChange(swapWithNextTrack(tracks, index - 1))}
            />
            <IconButton
                variant="plain"
                icon="arrow-down"
                label={`Move ${title} down`}
                isDisabled={index === tracks.length - 1}
                onPress={() => onChange(swapWithNextTrack(tracks, index))}
            />
        </>
    );

    return (
        <>
            <FlashList
                data={rows}
                renderItem={({ item, index }) =>
                    isReordering ? (
                        <TrackListRow
                            row={item}
                            actions={renderMoveButtons(item.track.title, index)}
                        />
                    ) : (
                        <TrackListRow row={item} onPress={() => setEditedIndex(index)} />
                    )
                }
                ListHeaderComponent={
                    <View style={styles.header}>
                        {children}
                        <View style={styles.toolbar}>
                            <AppText role="heading" variant="subheading">
                                Track list
                            </AppText>
                            {tracks.length > 1 && (
                                <Chip
                                    role="checkbox"
                                    label="Reorder"
                                    icon="swap-vertical"
                                    isSelected={isReordering}
                                    onPress={() => setIsReordering(!isReordering)}
                                />
                            )}
                        </View>
                    </View>
                }
                ListFooterComponent={
                    <Button
                        variant="secondary"
                        label="Add Track"
                        icon="add"
                        isDisabled={tracks.length >= MAX_TRACK_COUNT}
                        onPress={() => setEditedIndex(tracks.length)}
                        style={styles.addButton}
                    />
                }
                renderScrollComponent={FormScrollView}
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={useListPadding()}
            />
            {editedIndex !== null && (
                <TrackSheet
                    tracks={tracks}
                    initialIndex={editedIndex}
                    onChange={onChange}
                    onClosed={() => setEditedIndex(null)}
                />
            )}
        </>
    );
};

const styles = StyleSheet.create({
    header: { gap: SPACING.md },
    toolbar: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingTop: SPACING.sm,
        paddingLeft: 6,
    },
    addButton: { marginTop: SPACING.md },
});
