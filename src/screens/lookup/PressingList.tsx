import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AlbumRow, Icon } from '../../components';
import { useCreateDraft } from '../../hooks/add/useCreateDraft';
import type { LookupResult } from '../../types/lookup';
import { FORMAT_LABELS, joinDetails } from '../../utils/labels';

interface PressingListProps {
    pressings: LookupResult[];
    selectedIndex: number;
    onSelect: (index: number) => void;
}

export const PressingList = ({
    pressings,
    selectedIndex,
    onSelect,
}: PressingListProps): ReactElement => {
    const createDraft = useCreateDraft();
    const hasSeveralArtists = new Set(pressings.map(({ artist }) => artist)).size > 1;
    return (
        <View role="radiogroup" aria-label="Pressing">
            {pressings.map((pressing, index) => {
                const { format } = createDraft(pressing);
                const isSelected = index === selectedIndex;
                return (
                    <AlbumRow
                        key={pressing.sourceId}
                        role="radio"
                        aria-checked={isSelected}
                        album={pressing}
                        format={format}
                        lines={[
                            joinDetails([
                                hasSeveralArtists && pressing.artist,
                                FORMAT_LABELS[format],
                                pressing.releaseYear,
                                pressing.country,
                            ]),
                            joinDetails([pressing.catalogNumber, pressing.label, pressing.edition]),
                        ]}
                        trailing={
                            <Icon
                                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                                size={24}
                                color={isSelected ? 'accent' : 'inactive'}
                            />
                        }
                        onPress={() => onSelect(index)}
                    />
                );
            })}
        </View>
    );
};
