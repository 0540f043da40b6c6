import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';

import { type ColorRole, useTheme } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorRole;
}

/** Hidden from screen readers: the enclosing control carries the label. */
export const Icon = memo(function Icon({
    name,
    size = 20,
    color = 'text',
}: IconProps): ReactElement {
    const { colors } = useTheme();
    return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
});
