import { type ReactElement, useState } from 'react';

import {
    FORMAT_OPTIONS,
    LIST_OPTIONS,
    ListRow,
    OptionSheet,
    RowGroup,
    SectionLabel,
} from '../../components';
import { useSettingsStore } from '../../hooks/useSettingsStore';
import { FORMAT_LABELS, LIST_LABELS } from '../../utils/labels';

export const DefaultsSection = (): ReactElement => {
    const { defaultFormat, defaultList, updateSettings } = useSettingsStore((state) => state);
    const [openSheet, setOpenSheet] = useState<'format' | 'list' | null>(null);
    const closeSheet = (): void => setOpenSheet(null);
    return (
        <>
            <SectionLabel title="New albums" />
            <RowGroup>
                <ListRow
                    icon="disc-outline"
                    title="Default format"
                    value={FORMAT_LABELS[defaultFormat]}
                    onPress={() => setOpenSheet('format')}
                />
                <ListRow
                    icon="albums-outline"
                    title="Default list"
                    value={LIST_LABELS[defaultList]}
                    onPress={() => setOpenSheet('list')}
                />
            </RowGroup>
            <OptionSheet
                isOpen={openSheet === 'format'}
                title="Default format"
                options={FORMAT_OPTIONS}
                value={defaultFormat}
                onChange={(format) => updateSettings({ defaultFormat: format })}
                onClose={closeSheet}
            />
            <OptionSheet
                isOpen={openSheet === 'list'}
                title="Default list"
                options={LIST_OPTIONS}
                value={defaultList}
                onChange={(list) => updateSettings({ defaultList: list })}
                onClose={closeSheet}
            />
        </>
    );
};
