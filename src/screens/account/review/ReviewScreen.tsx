import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import {
    Button,
    Screen,
    ScreenBody,
    ScreenHeader,
    SkeletonRows,
    StateView,
} from '../../../components';
import { LoadErrorView } from '../../shared/LoadErrorView';

interface ReviewScreenProps<Data> {
    title: string;
    /** Null or an empty array means that nothing is left to review. */
    query: UseQueryResult<Data | null>;
    emptyMessage: string;
    children(data: Data): ReactElement;
}

/** The header and the loading, error and empty states of the review screens. */
export const ReviewScreen = <Data,>({
    title,
    query: { data, isError, refetch },
    emptyMessage,
    children: renderData,
}: ReviewScreenProps<Data>): ReactElement => {
    const navigation = useNavigation();

    const renderContent = (): ReactElement => {
        if (isError) {
            return <LoadErrorView onRetry={refetch} />;
        }
        if (data === undefined) {
            return (
                <ScreenBody>
                    <SkeletonRows />
                </ScreenBody>
            );
        }
        if (data === null || (Array.isArray(data) && data.length === 0)) {
            return (
                <StateView icon="checkmark-done-outline" title="All done" message={emptyMessage}>
                    <Button label="Done" onPress={navigation.goBack} />
                </StateView>
            );
        }
        return renderData(data);
    };

    return (
        <Screen>
            <ScreenHeader title={title} />
            {renderContent()}
        </Screen>
    );
};
