import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { AppPressable, AppText, BottomBar, IconTile, type SheetAction } from '../../components';
import type { AlbumSelection } from '../../hooks/useAlbumSelection';
import { SPACING } from '../../theme';
import { ALBUM_LISTS, type AlbumList } from '../../types/album';
import { LIST_LABELS } from '../../utils/labels';
import { LocationSheet } from './LocationSheet';

interface SelectionBarProps {
    selection: AlbumSelection;
    /** The list that the albums are in, unless they come from both. */
    list: AlbumList | undefined;
}

export const SelectionBar = ({ selection, list }: SelectionBarProps): ReactElement => {
    const [isLocationOpen, setIsLocationOpen] = useState(false);

    // The search field's keyboard would cover the bar.
    useEffect(() => {
        Keyboard.dismiss();
    }, []);

    const actions: SheetAction[] = [
        ...ALBUM_LISTS.filter((targetList) => targetList !== list).map(
            (targetList): SheetAction => ({
                label: `Move to ${LIST_LABELS[targetList]}`,
                icon: targetList === 'wishlist' ? 'heart-outline' : 'albums-outline',
                onPress: () => selection.moveSelected(targetList),
            }),
        ),
        { label: 'Set Location', icon: 'location-outline', onPress: () => setIsLocationOpen(true) },
        {
            label: 'Delete',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => void selection.deleteSelected(),
        },
    ];

    return (
        <BottomBar style={styles.bar}>
            {actions.map(({ label, icon, isDestructive, onPress }) => (
                <AppPressable
                    key={label}
                    aria-label={label}
                    onPress={onPress}
                    style={styles.action}
                >
                    <IconTile icon={icon} size={40} tone={isDestructive ? 'danger' : 'accent'} />
                    <AppText variant="caption" isCentered maxFontSizeMultiplier={1.3}>
                        {label}
                    </AppText>
                </AppPressable>
            ))}
            <LocationSheet
                isOpen={isLocationOpen}
                albumCount={selection.selectedIds.size}
                onSave={selection.setSelectedLocation}
                onClose={() => setIsLocationOpen(false)}
            />
        </BottomBar>
    );
};

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', gap: 0, paddingHorizontal: SPACING.sm },
    action: { flex: 1, alignItems: 'center', gap: 6 },
});
