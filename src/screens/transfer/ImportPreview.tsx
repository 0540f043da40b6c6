import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import {
    AlbumRow,
    Banner,
    Button,
    ListRow,
    RowGroup,
    ScreenBody,
    SectionLabel,
} from '../../components';
import type { ImportFlow } from '../../hooks/transfer/useImportFlow';
import { useImportPlan } from '../../hooks/transfer/useImportPlan';
import { SPACING } from '../../theme';
import type { ImportContent, TransferProgress } from '../../types/transfer';
import { FORMAT_LABELS, formatCount, joinDetails } from '../../utils/labels';
import { FREE_ALBUM_LIMIT } from '../../utils/limits';
import { LoadErrorView } from '../shared/LoadErrorView';
import { ImportActions } from './ImportActions';
import { ImportCounts } from './ImportCounts';
import { ImportProgressView } from './ImportProgressView';
import { ImportSkeleton } from './ImportSkeleton';
import { SkippedRowList } from './SkippedRowList';

const SAMPLE_ALBUM_COUNT = 3;

interface ImportPreviewProps {
    flow: ImportFlow;
    content: ImportContent;
    /** What kind of file this is. */
    description: string;
    progress: TransferProgress | undefined;
    /** True while one of `choices` has to be answered first. */
    isAnswerRequired?: boolean;
    /** Shown below the counts. */
    choices?: ReactNode;
    /** Shown last. */
    children?: ReactNode;
}

export const ImportPreview = ({
    flow,
    content,
    description,
    progress,
    isAnswerRequired = false,
    choices,
    children,
}: ImportPreviewProps): ReactElement => {
    const { data: plan, isError, refetch } = useImportPlan(content);

    if (progress) {
        return <ImportProgressView progress={progress} />;
    }
    if (isError) {
        return <LoadErrorView onRetry={refetch} />;
    }
    if (!plan) {
        return <ImportSkeleton />;
    }

    const newCount = plan.newAlbums.length;
    return (
        <>
            <ScreenBody bottomInset={SPACING.lg}>
                <RowGroup>
                    <ListRow
                        title={content.fileName}
                        subtitle={description}
                        trailing={
                            <Button
                                label="Change"
                                aria-label="Change File"
                                variant="text"
                                onPress={flow.chooseFile}
                            />
                        }
                    />
                </RowGroup>
                <ImportCounts
                    newCount={newCount}
                    presentCount={plan.presentCount}
                    skippedCount={content.skippedRows.length}
                />
                {plan.fittingCount < newCount && (
                    <Banner
                        tone="accent"
                        icon="lock-closed-outline"
                        title={`Room for ${plan.fittingCount} of ${formatCount(newCount, 'album')}`}
                        message={`The free version holds ${FREE_ALBUM_LIMIT}. Once there is room, the same file adds the rest.`}
                    />
                )}
                {plan.updatedCount > 0 && (
                    <Banner
                        icon="refresh-outline"
                        title={`${formatCount(plan.updatedCount, 'album')} will be updated`}
                        message="The backup has later changes than this phone."
                    />
                )}
                {plan.presentCount > 0 && newCount + plan.updatedCount === 0 && (
                    <Banner
                        tone="success"
                        title="Nothing new in this file"
                        message="You already have these albums, so none will be added twice."
                    />
                )}
                {choices}
                {newCount > 0 && (
                    <View>
                        <SectionLabel
                            title="New albums"
                            detail={
                                newCount > SAMPLE_ALBUM_COUNT
                                    ? `First ${SAMPLE_ALBUM_COUNT}`
                                    : undefined
                            }
                        />
                        {plan.newAlbums.slice(0, SAMPLE_ALBUM_COUNT).map((album, index) => (
                            <AlbumRow
                                key={index}
                                album={album}
                                format={album.format}
                                lines={[
                                    album.artist,
                                    joinDetails([
                                        FORMAT_LABELS[album.format],
                                        album.releaseYear,
                                        album.label,
                                    ]),
                                ]}
                            />
                        ))}
                    </View>
                )}
                <SkippedRowList rows={content.skippedRows} />
                {children}
            </ScreenBody>
            <ImportActions
                flow={flow}
                content={content}
                plan={plan}
                isDisabled={isAnswerRequired}
            />
        </>
    );
};
