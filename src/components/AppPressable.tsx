import type { ReactElement } from 'react';
import { Pressable, type PressableProps, StyleSheet, type ViewProps } from 'react-native';

export interface AppPressableProps extends Omit<PressableProps, 'style'> {
    style?: ViewProps['style'];
}

/** The base of every control: a button role, a pressed state and a disabled state. */
export const AppPressable = ({ style, ...pressableProps }: AppPressableProps): ReactElement => (
    <Pressable
        role="button"
        {...pressableProps}
        style={({ pressed }) => [
            style,
            pressed && styles.pressed,
            pressableProps.disabled && !pressableProps['aria-busy'] && styles.disabled,
        ]}
    />
);

const styles = StyleSheet.create({
    pressed: { opacity: 0.65 },
    disabled: { opacity: 0.45 },
});
