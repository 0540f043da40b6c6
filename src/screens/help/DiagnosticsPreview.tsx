import type { ReactElement } from 'react';

import { AppText, Button } from '../../components';
import { useDiagnostics } from '../../hooks/useDiagnostics';
import type { Diagnostics } from '../../types/support';
import { FactList } from '../shared/FactList';

interface DiagnosticsPreviewProps {
    onAttach: (diagnostics: Diagnostics) => void;
}

export const DiagnosticsPreview = ({ onAttach }: DiagnosticsPreviewProps): ReactElement => {
    const diagnostics = useDiagnostics();
    return (
        <>
            <AppText color="textMuted">
                This is all that goes with your message. It says nothing about your albums.
            </AppText>
            <FactList
                facts={Object.entries(diagnostics).map(([name, value]) => ({ name, value }))}
            />
            <Button label="Attach" icon="attach" onPress={() => onAttach(diagnostics)} />
        </>
    );
};
