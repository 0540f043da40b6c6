import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
    AlbumRow,
    AppText,
    BottomBar,
    Button,
    Chip,
    Screen,
    ScreenHeader,
    SkeletonRows,
    StateView,
} from '../../components';
import { useAlbumDeletion } from '../../hooks/useAlbumDeletion';
import { useDeletedAlbums } from '../../hooks/useDeletedAlbums';
import { SPACING } from '../../theme';
import type { RootScreenProps } from '../../types/navigation';
import { formatCount, joinDetails, LIST_LABELS } from '../../utils/labels';
import { DELETED_RETENTION_DAYS } from '../../utils/limits';
import { LoadErrorView } from '../shared/LoadErrorView';
import { useListPadding } from '../shared/useListPadding';

const RETENTION_MESSAGE = `Deleted albums can be restored from here for ${DELETED_RETENTION_DAYS} days.`;

export const RecentlyDeletedScreen = ({
    navigation,
}: RootScreenProps<'RecentlyDeleted'>): ReactElement => {
    const { data: albums, isError, refetch } = useDeletedAlbums();
    const listPadding = useListPadding();
    const { restoreAlbums } = useAlbumDeletion();

    const renderContent = (): ReactElement => {
        if (isError) {
            return <LoadErrorView onRetry={refetch} />;
        }
        if (!albums) {
            return (
                <View style={listPadding}>
                    <SkeletonRows />
                </View>
            );
        }
        if (albums.length === 0) {
            return (
                <StateView icon="trash-outline" title="Nothing deleted" message={RETENTION_MESSAGE}>
                    <Button variant="secondary" label="Go Back" onPress={navigation.goBack} />
                </StateView>
            );
        }
        return (
            <>
                <FlashList
                    data={albums}
                    keyExtractor={({ id }) => id}
                    contentContainerStyle={listPadding}
                    ListHeaderComponent={
                        <AppText style={styles.message}>{RETENTION_MESSAGE}</AppText>
                    }
                    renderItem={({ item }) => (
                        <AlbumRow
                            album={item}
                            format={item.format}
                            lines={[
                                item.artist,
                                joinDetails([
                                    `${formatCount(item.remainingDays, 'day')} left`,
                                    item.list === 'wishlist' && LIST_LABELS.wishlist,
                                ]),
                            ]}
                            action={
                                <Chip
                                    label="Restore"
                                    aria-label={`Restore ${item.title}`}
                                    onPress={() => restoreAlbums([item.id])}
                                />
                            }
                        />
                    )}
                />
                {albums.length > 1 && (
                    <BottomBar>
                        <Button
                            variant="secondary"
                            icon="arrow-undo-outline"
                            label="Restore All"
                            onPress={() => restoreAlbums(albums.map(({ id }) => id))}
                        />
                    </BottomBar>
                )}
            </>
        );
    };

    return (
        <Screen>
            <ScreenHeader title="Recently Deleted" />
            {renderContent()}
        </Screen>
    );
};

const styles = StyleSheet.create({
    message: { paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
});
