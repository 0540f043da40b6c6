import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
    AppText,
    AppTextInput,
    Chip,
    IconButton,
    Sheet,
    useAnnouncement,
    useBottomInset,
} from '../../components';
import { useSupportDraft } from '../../hooks/useSupport';
import { createThemedStyles, SPACING } from '../../theme';
import { DiagnosticsPreview } from './DiagnosticsPreview';

const INPUT_HEIGHT = 48;

export const MessageComposer = (): ReactElement => {
    const styles = useStyles();
    const paddingBottom = useBottomInset();
    const { draft, lengthError, canSend, updateDraft, sendDraft } = useSupportDraft();
    const [isPreviewOpen, setIsPreviewOpen] = useState(false);
    useAnnouncement(lengthError);
    return (
        <View style={[styles.composer, { paddingBottom }]}>
            <View style={styles.row}>
                {draft.diagnostics ? (
                    <Chip
                        icon="close"
                        label="Diagnostic info attached"
                        aria-label="Remove diagnostic info"
                        isSelected
                        onPress={() => updateDraft({ diagnostics: null })}
                    />
                ) : (
                    <Chip
                        icon="attach"
                        label="Attach diagnostic info"
                        onPress={() => setIsPreviewOpen(true)}
                    />
                )}
            </View>
            {lengthError && (
                <AppText role="alert" variant="secondary" color="danger">
                    {lengthError}
                </AppText>
            )}
            <View style={styles.row}>
                <AppTextInput
                    aria-label="Message"
                    placeholder="Write a message"
                    multiline
                    value={draft.body}
                    onChangeText={(body) => updateDraft({ body })}
                    style={[styles.input, lengthError !== null && styles.invalidInput]}
                />
                <IconButton
                    icon="arrow-up"
                    label="Send"
                    variant="accent"
                    size={INPUT_HEIGHT}
                    isDisabled={!canSend}
                    onPress={sendDraft}
                />
            </View>
            <Sheet
                isOpen={isPreviewOpen}
                title="Diagnostic Info"
                onClose={() => setIsPreviewOpen(false)}
            >
                <DiagnosticsPreview
                    onAttach={(diagnostics) => {
                        updateDraft({ diagnostics });
                        setIsPreviewOpen(false);
                    }}
                />
            </Sheet>
        </View>
    );
};

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        composer: { gap: 6, paddingHorizontal: SPACING.screen },
        row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
        input: {
            flex: 1,
            minHeight: INPUT_HEIGHT,
            maxHeight: 3 * INPUT_HEIGHT,
            paddingHorizontal: SPACING.lg,
            paddingVertical: SPACING.md,
            borderRadius: INPUT_HEIGHT / 2,
            borderWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.surface,
        },
        invalidInput: { borderColor: colors.danger },
    }),
);
