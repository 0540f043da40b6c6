import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card } from '../../components';
import { useDiagnostics } from '../../hooks/useDiagnostics';
import { SPACING } from '../../theme';
import type { Diagnostics } from '../../types/support';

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
            <Card>
                {Object.entries(diagnostics).map(([name, value]) => (
                    <View key={name} accessible style={styles.row}>
                        <AppText variant="secondary" color="textMuted">
                            {name}
                        </AppText>
                        <AppText variant="label">{value}</AppText>
                    </View>
                ))}
            </Card>
            <Button label="Attach" icon="attach" onPress={() => onAttach(diagnostics)} />
        </>
    );
};

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: SPACING.md,
    },
});
