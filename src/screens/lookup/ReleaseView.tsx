import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
    Banner,
    BottomBar,
    Button,
    CoverBackdrop,
    FORMAT_OPTIONS,
    LIST_OPTIONS,
    Screen,
    ScreenHeader,
    SegmentedControl,
} from '../../components';
import { useReleaseMatches } from '../../hooks/add/useAlbumMatches';
import { useCreateDraft } from '../../hooks/add/useCreateDraft';
import { useAddAlbum } from '../../hooks/useAddAlbum';
import { SPACING } from '../../theme';
import type { AddTarget } from '../../types/addRoutes';
import type { AlbumFormat } from '../../types/album';
import type { LookupResult } from '../../types/lookup';
import { joinDetails } from '../../utils/labels';
import { findDuplicate } from '../../utils/ownership';
import { buildTrackRows } from '../../utils/trackRows';
import { AlbumHero } from '../detail/AlbumHero';
import { PressingCard } from '../detail/PressingCard';
import { TrackListRow } from '../detail/TrackListRow';
import { useListPadding } from '../shared/useListPadding';
import { OwnershipBanners } from './OwnershipBanners';

/** The cover's share of the window height, which leaves the first tracks in view. */
export const COVER_HEIGHT_RATIO = 0.19;

interface ReleaseViewProps {
    release: LookupResult;
    target: AddTarget;
    pressingPicker?: ReactElement | false;
    onAdded: () => void;
}

/** The Lookup Result: a release's details, with the choice of format and list, and Add. */
export const ReleaseView = ({
    release,
    target,
    pressingPicker,
    onAdded,
}: ReleaseViewProps): ReactElement => {
    const { height, fontScale } = useWindowDimensions();
    const listPadding = useListPadding();
    const createDraft = useCreateDraft();
    const addAlbum = useAddAlbum();
    const [list, setList] = useState(target.list);
    const [chosenFormat, setChosenFormat] = useState<AlbumFormat>();
    const [isAdding, setIsAdding] = useState(false);

    const draft = createDraft(release, { ...target, list }, chosenFormat);
    const matches = useReleaseMatches(draft) ?? [];
    const isDuplicate = findDuplicate(draft, matches) !== undefined;

    const addDraft = async (): Promise<void> => {
        setIsAdding(true);
        const duplicatePolicy = isDuplicate ? 'allow' : 'confirm';
        if (await addAlbum(draft, { scanItemId: target.scanItemId, duplicatePolicy })) {
            onAdded();
        } else {
            setIsAdding(false);
        }
    };

    return (
        <Screen backdrop={<CoverBackdrop album={draft} />}>
            <ScreenHeader />
            <FlashList
                data={buildTrackRows(draft.tracks, draft.format)}
                renderItem={({ item }) => <TrackListRow row={item} />}
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={{ ...listPadding, paddingBottom: SPACING.lg }}
                ListHeaderComponent={
                    <View style={styles.header}>
                        <AlbumHero
                            album={draft}
                            format={draft.format}
                            details={joinDetails([
                                draft.releaseYear,
                                draft.label,
                                draft.genre,
                                draft.catalogNumber,
                            ])}
                            maxCoverSize={Math.round(height * COVER_HEIGHT_RATIO)}
                        />
                        <OwnershipBanners draft={draft} matches={matches} />
                        {pressingPicker}
                        {draft.tracks.length === 0 && (
                            <Banner title="This release has no track list. You can enter one after adding it." />
                        )}
                    </View>
                }
                ListFooterComponent={<PressingCard album={draft} />}
            />
            <BottomBar>
                <View style={styles.choices}>
                    <SegmentedControl
                        label="Format"
                        options={FORMAT_OPTIONS}
                        value={draft.format}
                        onChange={setChosenFormat}
                        style={[styles.choice, { flexBasis: 102 * fontScale }]}
                    />
                    <SegmentedControl
                        label="Add to"
                        options={LIST_OPTIONS}
                        value={list}
                        onChange={setList}
                        style={[styles.choice, { flexBasis: 168 * fontScale }]}
                    />
                </View>
                <Button
                    icon="add"
                    label={isDuplicate ? 'Add Anyway' : 'Add'}
                    isLoading={isAdding}
                    onPress={addDraft}
                />
            </BottomBar>
        </Screen>
    );
};

const styles = StyleSheet.create({
    header: { gap: SPACING.md },
    choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    choice: { flexGrow: 1, flexShrink: 1 },
});
