import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BottomBar, Button, ScreenBody } from '../../components';
import type { ImportFlow } from '../../hooks/transfer/useImportFlow';
import { useLastImport, useUndoImport } from '../../hooks/transfer/useLastImport';
import { SPACING } from '../../theme';
import type { ImportContent, ImportResult } from '../../types/transfer';
import { formatCount, LIST_LABELS } from '../../utils/labels';
import { FREE_ALBUM_LIMIT } from '../../utils/limits';
import { ActionCard } from '../shared/ActionCard';
import { EnrichmentCard } from './EnrichmentCard';
import { TransferHero } from './TransferHero';

interface ImportResultViewProps {
    flow: ImportFlow;
    content: ImportContent;
    result: ImportResult;
}

export const ImportResultView = ({
    flow,
    content,
    result,
}: ImportResultViewProps): ReactElement => {
    const navigation = useNavigation();
    const undoImport = useUndoImport();
    const sampleAlbums = useLastImport()?.sampleAlbums;
    const writtenCount = result.addedCount + result.updatedCount;
    const isWishList = content.albums.every((album) => album.list === 'wishlist');

    const handleUndo = async (): Promise<void> => {
        if (await undoImport(result)) {
            flow.resetFlow();
        }
    };

    const showList = (): void =>
        navigation.navigate(
            'Home',
            { screen: isWishList ? 'WishList' : 'Collection' },
            { pop: true },
        );

    return (
        <>
            <ScreenBody bottomInset={SPACING.lg} contentContainerStyle={styles.content}>
                <TransferHero
                    albums={sampleAlbums}
                    title={`${formatCount(writtenCount, 'album')} ${content.kind === 'backup' ? 'restored' : 'imported'}`}
                    message={`From ${result.fileName}`}
                />
                {result.remainingCount > 0 && (
                    <ActionCard
                        icon="lock-closed-outline"
                        title={`${formatCount(result.remainingCount, 'album')} didn't fit`}
                        subtitle={`The free version holds ${FREE_ALBUM_LIMIT}.`}
                        isHighlighted
                    >
                        <Button
                            label="Unlock and Add the Rest"
                            variant="secondary"
                            onPress={() => flow.unlockAndImport(content)}
                        />
                    </ActionCard>
                )}
                {content.kind === 'csv' && <EnrichmentCard />}
            </ScreenBody>
            <BottomBar>
                <Button
                    label={`View ${LIST_LABELS[isWishList ? 'wishlist' : 'collection']}`}
                    onPress={showList}
                />
                {writtenCount > 0 && (
                    <Button label="Undo Import" variant="secondary" onPress={handleUndo} />
                )}
            </BottomBar>
        </>
    );
};

const styles = StyleSheet.create({
    content: { justifyContent: 'center' },
});
