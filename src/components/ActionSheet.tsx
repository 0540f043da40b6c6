import type { ReactElement } from 'react';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
    label: string;
    icon: IconName;
    onPress: () => void;
    description?: string;
    isDestructive?: boolean;
}

interface ActionSheetProps extends Omit<SheetProps, 'children'> {
    actions: readonly SheetAction[];
}

/** A menu that closes when one of its actions is chosen. */
export const ActionSheet = ({ actions, ...sheetProps }: ActionSheetProps): ReactElement => (
    <Sheet {...sheetProps}>
        <RowGroup>
            {actions.map((action) => (
                <ListRow
                    key={action.label}
                    title={action.label}
                    subtitle={action.description}
                    icon={action.icon}
                    tone={action.isDestructive ? 'danger' : 'accent'}
                    trailing={null}
                    onPress={() => {
                        sheetProps.onClose();
                        action.onPress();
                    }}
                />
            ))}
        </RowGroup>
    </Sheet>
);
