import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createThemedStyles, RADIUS, SIZES, SPACING } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import type { Option } from './options';

interface SegmentedControlProps<Value> {
    /** The accessible name of the group. */
    label: string;
    options: readonly Option<Value>[];
    value: Value;
    onChange: (value: Value) => void;
    style?: ViewProps['style'];
}

export const SegmentedControl = <Value,>({
    label,
    options,
    value,
    onChange,
    style,
}: SegmentedControlProps<Value>): ReactElement => {
    const styles = useStyles();
    return (
        <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <AppPressable
                        key={option.label}
                        role="radio"
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        style={styles.touchTarget}
                    >
                        <View style={[styles.segment, isSelected && styles.selected]}>
                            <AppText
                                variant="label"
                                color={isSelected ? 'background' : 'textMuted'}
                                isCentered
                                maxFontSizeMultiplier={1.5}
                            >
                                {option.label}
                            </AppText>
                        </View>
                    </AppPressable>
                );
            })}
        </View>
    );
};

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        track: {
            flexDirection: 'row',
            borderRadius: RADIUS.pill,
            borderWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.surface,
        },
        touchTarget: { flex: 1, minHeight: SIZES.touchTarget, padding: 3 },
        segment: {
            flexGrow: 1,
            justifyContent: 'center',
            padding: SPACING.xs,
            borderRadius: RADIUS.pill,
        },
        selected: { backgroundColor: colors.text },
    }),
);
