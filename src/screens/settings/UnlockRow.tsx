import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '../../components';
import { useIsUnlocked } from '../../hooks/useUnlock';
import { FREE_ALBUM_LIMIT } from '../../utils/limits';

export const UnlockRow = (): ReactElement => {
    const navigation = useNavigation();
    const isUnlocked = useIsUnlocked();
    return (
        <ListRow
            icon={isUnlocked ? 'checkmark-circle' : 'infinite'}
            tone={isUnlocked ? 'success' : 'accent'}
            title={isUnlocked ? 'Unlocked' : 'Unlock'}
            subtitle={isUnlocked ? 'No album limit' : `Remove the ${FREE_ALBUM_LIMIT}-album limit`}
            onPress={() => navigation.navigate('Unlock')}
        />
    );
};
