import type { ReactElement } from 'react';

import { Button, Screen, ScreenHeader, StateView } from '../../components';
import { useImportFlow } from '../../hooks/transfer/useImportFlow';
import { formatDate } from '../../utils/labels';
import { CsvPreview } from './CsvPreview';
import { ImportPreview } from './ImportPreview';
import { ImportProgressView } from './ImportProgressView';
import { ImportResultView } from './ImportResultView';
import { ImportSkeleton } from './ImportSkeleton';
import { ImportStartView } from './ImportStartView';

const ImportStepView = (): ReactElement => {
    const flow = useImportFlow();
    const { step } = flow;
    switch (step.name) {
        case 'start':
            return <ImportStartView onChooseFile={flow.chooseFile} />;
        case 'reading':
            return <ImportSkeleton />;
        case 'unreadable':
            return (
                <StateView
                    icon="document-text-outline"
                    title="Can't read this file"
                    message={step.message}
                >
                    <Button label="Choose Another File" onPress={flow.chooseFile} />
                </StateView>
            );
        case 'preview':
            return step.file.kind === 'csv' ? (
                <CsvPreview flow={flow} file={step.file} progress={step.progress} />
            ) : (
                <ImportPreview
                    flow={flow}
                    content={step.file}
                    description={`Backup of ${formatDate(step.file.createdAt)}`}
                    progress={step.progress}
                />
            );
        case 'done':
            return step.progress ? (
                <ImportProgressView progress={step.progress} />
            ) : (
                <ImportResultView flow={flow} content={step.content} result={step.result} />
            );
    }
};

export const ImportScreen = (): ReactElement => (
    <Screen>
        <ScreenHeader title="Import" />
        <ImportStepView />
    </Screen>
);
