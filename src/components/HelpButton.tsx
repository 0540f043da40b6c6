import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from './IconButton';

export const HelpButton = (): ReactElement => {
    const navigation = useNavigation();
    return <IconButton icon="help" label="Help" onPress={() => navigation.navigate('Help')} />;
};
