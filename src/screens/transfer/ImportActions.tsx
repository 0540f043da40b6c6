import type { ReactElement } from 'react';

import { BottomBar, Button } from '../../components';
import type { ImportFlow } from '../../hooks/transfer/useImportFlow';
import type { ImportContent, ImportPlan } from '../../types/transfer';
import { formatCount } from '../../utils/labels';

interface ImportActionsProps {
    flow: ImportFlow;
    content: ImportContent;
    plan: ImportPlan;
    isDisabled: boolean;
}

export const ImportActions = ({
    flow,
    content,
    plan,
    isDisabled,
}: ImportActionsProps): ReactElement => {
    const verb = content.kind === 'backup' ? 'Restore' : 'Import';
    const exceedsLimit = plan.fittingCount < plan.newAlbums.length;
    const writeCount = plan.fittingCount + plan.updatedCount;
    return (
        <BottomBar>
            {exceedsLimit && (
                <Button
                    label={`Unlock and ${verb} All`}
                    isDisabled={isDisabled}
                    onPress={() => flow.unlockAndImport(content)}
                />
            )}
            {writeCount > 0 && (
                <Button
                    label={`${verb} ${formatCount(writeCount, 'Album')}`}
                    variant={exceedsLimit ? 'secondary' : 'primary'}
                    isDisabled={isDisabled}
                    onPress={() => flow.importAlbums(content)}
                />
            )}
            {!exceedsLimit && writeCount === 0 && (
                <Button label="Choose Another File" variant="secondary" onPress={flow.chooseFile} />
            )}
        </BottomBar>
    );
};
