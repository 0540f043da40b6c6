import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, Screen, ScreenHeader, Skeleton, StateView } from '../../components';
import { useBarcodeLookup } from '../../hooks/add/useReleaseLookup';
import { useScanQueueStore } from '../../hooks/add/useScanQueue';
import { useScanQueueEditing } from '../../hooks/add/useScanQueueEditing';
import { useIsOnline } from '../../hooks/useConnectivity';
import { RADIUS, SIZES, SPACING } from '../../theme';
import type { RootScreenProps } from '../../types/navigation';
import { formatBarcode } from '../../utils/barcode';
import { LocalMatchCard } from './LocalMatchCard';
import { LookupFailureView, NO_MATCH_TITLE, OFFLINE_TITLE } from './LookupFailureView';
import { PressingPicker } from './PressingPicker';
import { COVER_HEIGHT_RATIO, ReleaseView } from './ReleaseView';

const ReleaseSkeleton = (): ReactElement => {
    const coverSize = useWindowDimensions().height * COVER_HEIGHT_RATIO;
    return (
        <View
            accessible
            role="progressbar"
            aria-label="Looking up the barcode"
            style={[styles.column, styles.skeleton]}
        >
            <Skeleton width={coverSize} height={coverSize} radius={RADIUS.tile} />
            <Skeleton width="55%" height={24} />
            <Skeleton width="35%" height={14} />
            <Skeleton height={220} radius={RADIUS.card} />
        </View>
    );
};

export const BarcodeLookupScreen = ({
    navigation,
    route,
}: RootScreenProps<'BarcodeLookup'>): ReactElement => {
    const { list, barcode } = route.params;
    const { data: pressings, error, isFetching, refetch } = useBarcodeLookup(barcode);
    const isOnline = useIsOnline();
    const { deferLookup } = useScanQueueEditing();
    const scanItemId = useScanQueueStore(
        ({ items }) => items.find((item) => item.barcode === barcode)?.id,
    );
    const [pressingIndex, setPressingIndex] = useState(0);
    const target = { list, barcode, scanItemId };

    const release = pressings?.[pressingIndex];
    if (release) {
        return (
            <ReleaseView
                release={release}
                target={target}
                pressingPicker={
                    pressings.length > 1 && (
                        <PressingPicker
                            pressings={pressings}
                            selectedIndex={pressingIndex}
                            onSelect={setPressingIndex}
                        />
                    )
                }
                onAdded={navigation.goBack}
            />
        );
    }

    const openManualEntry = (): void =>
        navigation.replace('ManualEntry', { initialFields: { list, barcode }, scanItemId });

    const deferAndClose = async (): Promise<void> => {
        // After a double tap, the second call must not close the Scanner too.
        if ((await deferLookup(barcode, list)) && navigation.isFocused()) {
            navigation.goBack();
        }
    };

    const manualEntryButton = (
        <Button
            variant="secondary"
            icon="create-outline"
            label="Enter Manually"
            onPress={openManualEntry}
        />
    );

    const renderStatus = (): ReactElement => {
        if (pressings) {
            return (
                <StateView
                    icon="help-outline"
                    title={NO_MATCH_TITLE}
                    message="The music database doesn't know this barcode. Search by name or enter the album, and the barcode stays with it."
                >
                    <Button
                        icon="search"
                        label="Search"
                        onPress={() => navigation.replace('Search', target)}
                    />
                    {manualEntryButton}
                </StateView>
            );
        }
        if (!isOnline) {
            return (
                <StateView
                    icon="cloud-offline-outline"
                    title={OFFLINE_TITLE}
                    message="Gatefold can look this barcode up when you're back online."
                >
                    <Button icon="time-outline" label="Look up later" onPress={deferAndClose} />
                    {manualEntryButton}
                </StateView>
            );
        }
        if (error) {
            return (
                <LookupFailureView error={error} isRetrying={isFetching} onRetry={refetch}>
                    {manualEntryButton}
                    <Button variant="text" label="Look up later" onPress={deferAndClose} />
                </LookupFailureView>
            );
        }
        return <ReleaseSkeleton />;
    };

    return (
        <Screen>
            <ScreenHeader title={formatBarcode(barcode)} />
            <View style={styles.column}>
                <LocalMatchCard barcode={barcode} />
            </View>
            {renderStatus()}
        </Screen>
    );
};

const styles = StyleSheet.create({
    column: {
        alignSelf: 'center',
        width: '100%',
        maxWidth: SIZES.maxContentWidth,
        paddingHorizontal: SPACING.screen,
    },
    skeleton: {
        flex: 1,
        alignItems: 'center',
        gap: SPACING.lg,
        paddingTop: SPACING.xl,
        overflow: 'hidden',
    },
});
