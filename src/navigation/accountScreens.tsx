import { AccountScreen } from '../screens/account/AccountScreen';
import { DesktopSyncScreen } from '../screens/account/DesktopSyncScreen';
import { ChangePasswordScreen } from '../screens/account/forms/ChangePasswordScreen';
import { CredentialsScreen } from '../screens/account/forms/CredentialsScreen';
import { DeleteAccountScreen } from '../screens/account/forms/DeleteAccountScreen';
import { ForgotPasswordScreen } from '../screens/account/forms/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../screens/account/forms/ResetPasswordScreen';
import { ConflictScreen } from '../screens/account/review/ConflictScreen';
import { ConflictsScreen } from '../screens/account/review/ConflictsScreen';
import { DuplicateScreen } from '../screens/account/review/DuplicateScreen';
import { DuplicatesScreen } from '../screens/account/review/DuplicatesScreen';
import { RejectedAlbumsScreen } from '../screens/account/review/RejectedAlbumsScreen';
import { RootStack } from './RootStack';

export const accountScreens = (
    <RootStack.Group>
        <RootStack.Screen name="Account" component={AccountScreen} />
        <RootStack.Screen name="SignIn" component={CredentialsScreen} />
        <RootStack.Screen name="SignUp" component={CredentialsScreen} />
        <RootStack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        <RootStack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        <RootStack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <RootStack.Screen name="DesktopSync" component={DesktopSyncScreen} />
        <RootStack.Screen name="Conflicts" component={ConflictsScreen} />
        <RootStack.Screen name="Conflict" component={ConflictScreen} />
        <RootStack.Screen name="Duplicates" component={DuplicatesScreen} />
        <RootStack.Screen name="Duplicate" component={DuplicateScreen} />
        <RootStack.Screen name="RejectedAlbums" component={RejectedAlbumsScreen} />
    </RootStack.Group>
);
