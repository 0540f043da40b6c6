import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Screen, ScreenHeader, Skeleton, StateView } from '../../components';
import { RADIUS, SPACING } from '../../theme';
import { LoadErrorView } from '../shared/LoadErrorView';

/** The loading, error and deleted states of a screen that shows one album. */
export const AlbumUnavailable = ({ query }: { query: UseQueryResult<unknown> }): ReactElement => {
    const navigation = useNavigation();
    return (
        <Screen>
            <ScreenHeader />
            {query.isPending && (
                <View style={styles.skeleton}>
                    <Skeleton width={200} height={200} radius={RADIUS.field} />
                    <Skeleton width={180} height={28} />
                    <Skeleton width={110} height={18} />
                </View>
            )}
            {query.isError && <LoadErrorView subject="this album" onRetry={query.refetch} />}
            {query.isSuccess && (
                <StateView
                    icon="trash-outline"
                    title="This album was deleted"
                    message="You can restore it for 30 days."
                >
                    <Button
                        label="Recently Deleted"
                        onPress={() => navigation.navigate('RecentlyDeleted')}
                    />
                </StateView>
            )}
        </Screen>
    );
};

const styles = StyleSheet.create({
    skeleton: { alignItems: 'center', gap: SPACING.lg, paddingTop: SPACING.xs },
});
