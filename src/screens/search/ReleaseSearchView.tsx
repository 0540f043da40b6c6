import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { AppPressable, AppText, Button, FormatFilter } from '../../components';
import { useRecentSearches } from '../../hooks/add/useRecentSearches';
import { useIsOnline } from '../../hooks/useConnectivity';
import { SIZES, SPACING } from '../../theme';
import type { AlbumChanges, AlbumFormat } from '../../types/album';
import type { LookupResult } from '../../types/lookup';
import {
    countSearchCharacters,
    EMPTY_SEARCH_TERMS,
    MIN_SEARCH_LENGTH,
    trimSearchTerms,
    type SearchTerms,
} from '../../utils/searchTerms';
import { SearchFields } from './SearchFields';
import { SearchResultRow } from './SearchResultRow';
import { SearchOfflineView, SearchResults } from './SearchResults';
import { SearchStartView } from './SearchStartView';

interface ReleaseSearchViewProps {
    /** A sentence above the fields. */
    introduction?: string;
    initialTerms?: Partial<SearchTerms>;
    initialFormat?: AlbumFormat;
    /** Listed first until the user changes the terms or the format. */
    suggestedReleases?: LookupResult[];
    /** Returns the `note` of a SearchResultRow. */
    getNote?: (release: LookupResult) => string | null;
    onSelect: (release: LookupResult) => void;
    /** Receives what the user has typed. */
    onEnterManually?: (fields: AlbumChanges) => void;
}

/** The search of the music database that Search and Find Details share. */
export const ReleaseSearchView = ({
    introduction,
    initialTerms,
    initialFormat,
    suggestedReleases = [],
    getNote,
    onSelect,
    onEnterManually,
}: ReleaseSearchViewProps): ReactElement => {
    const isOnline = useIsOnline();
    const { searches, saveSearch, clearSearches } = useRecentSearches();
    const [editedTerms, setEditedTerms] = useState<SearchTerms | null>(null);
    const [format, setFormat] = useState(initialFormat);
    const [isCatalogMode, setIsCatalogMode] = useState(false);

    const typedTerms = editedTerms ?? { ...EMPTY_SEARCH_TERMS, ...initialTerms };
    const terms = trimSearchTerms({
        ...typedTerms,
        ...(isCatalogMode ? { artist: '', title: '' } : { catalogNumber: '' }),
    });
    const characterCount = countSearchCharacters(terms);
    const canSearch = characterCount >= MIN_SEARCH_LENGTH;

    const finishTyping = (): void => {
        Keyboard.dismiss();
        if (canSearch) {
            saveSearch(terms);
        }
    };

    const selectRelease = (release: LookupResult): void => {
        finishTyping();
        onSelect(release);
    };

    const repeatSearch = (recentTerms: SearchTerms): void => {
        Keyboard.dismiss();
        setEditedTerms(recentTerms);
        setIsCatalogMode(recentTerms.catalogNumber !== '');
    };

    const enterManually = (): void => {
        const { artist, title, catalogNumber } = trimSearchTerms(typedTerms);
        onEnterManually?.({
            artist,
            title,
            catalogNumber: catalogNumber || null,
            ...(format && { format }),
        });
    };

    const manualEntryButton = onEnterManually && (
        <Button
            variant="secondary"
            icon="create-outline"
            label="Enter Manually"
            onPress={enterManually}
        />
    );

    const renderBody = (): ReactElement | undefined => {
        if (canSearch) {
            return (
                <SearchResults
                    terms={terms}
                    format={format}
                    leadingReleases={
                        !editedTerms && format === initialFormat ? suggestedReleases : []
                    }
                    fallbackAction={manualEntryButton}
                    renderRelease={(release) => (
                        <SearchResultRow
                            release={release}
                            note={getNote?.(release)}
                            onPress={() => selectRelease(release)}
                        />
                    )}
                    onClearFormat={() => setFormat(undefined)}
                />
            );
        }
        if (!isOnline) {
            return <SearchOfflineView>{manualEntryButton}</SearchOfflineView>;
        }
        return (
            searches && (
                <SearchStartView
                    recentSearches={characterCount === 0 ? searches : []}
                    isCatalogMode={isCatalogMode}
                    onSelect={repeatSearch}
                    onClear={clearSearches}
                />
            )
        );
    };

    return (
        <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.expanded}>
            <View style={styles.form}>
                {!!introduction && <AppText variant="secondary">{introduction}</AppText>}
                <SearchFields
                    terms={typedTerms}
                    isCatalogMode={isCatalogMode}
                    onChange={(changes) => setEditedTerms({ ...typedTerms, ...changes })}
                    onSubmit={finishTyping}
                />
                <View style={styles.filters}>
                    <FormatFilter value={format} onChange={setFormat} />
                    <AppPressable
                        onPress={() => setIsCatalogMode(!isCatalogMode)}
                        style={styles.modeButton}
                    >
                        <AppText variant="label" color="accent" style={styles.modeLabel}>
                            {isCatalogMode ? 'Artist and title' : 'Catalog number'}
                        </AppText>
                    </AppPressable>
                </View>
            </View>
            {renderBody()}
        </KeyboardAvoidingView>
    );
};

const styles = StyleSheet.create({
    expanded: { flex: 1 },
    form: {
        alignSelf: 'center',
        gap: SPACING.md,
        width: '100%',
        maxWidth: SIZES.maxContentWidth,
        paddingHorizontal: SPACING.screen,
        paddingTop: SPACING.xs,
    },
    filters: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: SPACING.sm,
        marginTop: -SPACING.xs,
    },
    modeButton: {
        flexGrow: 1,
        flexBasis: 80,
        justifyContent: 'center',
        minHeight: SIZES.touchTarget,
    },
    modeLabel: { textAlign: 'right' },
});
