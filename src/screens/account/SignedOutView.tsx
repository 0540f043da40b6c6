import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BottomBar, Button, ListRow, RowGroup, ScreenBody } from '../../components';
import { SPACING } from '../../theme';
import { SyncHero } from './SyncHero';

export const SignedOutView = (): ReactElement => {
    const navigation = useNavigation();
    return (
        <>
            <ScreenBody bottomInset={SPACING.lg}>
                <SyncHero
                    title="Your albums, everywhere"
                    message="An account is free and optional. The albums on this phone come with you."
                />
                <RowGroup>
                    <ListRow
                        icon="cloud-done-outline"
                        title="Always backed up"
                        subtitle="Every album, note and cover photo"
                    />
                    <ListRow
                        icon="sync-outline"
                        title="All your devices"
                        subtitle="One catalog and one unlock"
                    />
                    <ListRow
                        icon="link-outline"
                        title="Your list on the web"
                        subtitle="Browse it, or share a read-only link"
                    />
                </RowGroup>
            </ScreenBody>
            <BottomBar>
                <Button label="Create Account" onPress={() => navigation.navigate('SignUp')} />
                <Button
                    variant="secondary"
                    label="Sign In"
                    onPress={() => navigation.navigate('SignIn')}
                />
            </BottomBar>
        </>
    );
};
