import type { ReactElement, ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { Option } from './options';
import { RowGroup } from './RowGroup';
import { Sheet, type SheetProps } from './Sheet';

interface OptionSheetProps<Value> extends Omit<SheetProps, 'children'> {
    options: readonly Option<Value>[];
    value: Value;
    onChange: (value: Value) => void;
    /** Content above the options. */
    children?: ReactNode;
}

/** A sheet that closes when one of its options is chosen. */
export const OptionSheet = <Value,>({
    options,
    value,
    onChange,
    children,
    ...sheetProps
}: OptionSheetProps<Value>): ReactElement => (
    <Sheet {...sheetProps}>
        {children}
        <RowGroup role="radiogroup" aria-label={sheetProps.title}>
            {options.map((option, index) => (
                <ListRow
                    key={index}
                    role="radio"
                    aria-checked={option.value === value}
                    title={option.label}
                    subtitle={option.description}
                    trailing={
                        option.value === value && (
                            <Icon name="checkmark-circle" size={22} color="accent" />
                        )
                    }
                    onPress={() => {
                        sheetProps.onClose();
                        onChange(option.value);
                    }}
                />
            ))}
        </RowGroup>
    </Sheet>
);
