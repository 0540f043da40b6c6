import { useState, type ComponentProps, type ReactElement } from 'react';

import { AppText, Banner, Sheet } from '../../components';
import { joinDetails } from '../../utils/labels';
import { PressingList } from './PressingList';

export const PressingPicker = ({
    pressings,
    selectedIndex,
    onSelect,
}: ComponentProps<typeof PressingList>): ReactElement => {
    const [isOpen, setIsOpen] = useState(false);
    const pressing = pressings[selectedIndex];

    const selectPressing = (index: number): void => {
        setIsOpen(false);
        onSelect(index);
    };

    return (
        <>
            <Banner
                icon="albums-outline"
                title={`${pressings.length} pressings share this barcode`}
                message={joinDetails([
                    pressing?.releaseYear,
                    pressing?.country,
                    pressing?.catalogNumber,
                ])}
                onPress={() => setIsOpen(true)}
            />
            <Sheet isOpen={isOpen} title="Choose a Pressing" onClose={() => setIsOpen(false)}>
                <AppText color="textMuted">
                    Compare the catalog number and country with your copy.
                </AppText>
                <PressingList
                    pressings={pressings}
                    selectedIndex={selectedIndex}
                    onSelect={selectPressing}
                />
            </Sheet>
        </>
    );
};
