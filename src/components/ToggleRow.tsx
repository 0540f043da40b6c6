import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { Toggle } from './Toggle';

interface ToggleRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
    value: boolean;
    onChange: (value: boolean) => void;
}

export const ToggleRow = ({ value, onChange, ...rowProps }: ToggleRowProps): ReactElement => (
    <ListRow
        {...rowProps}
        role="switch"
        aria-checked={value}
        onPress={() => onChange(!value)}
        trailing={<Toggle isOn={value} />}
    />
);
