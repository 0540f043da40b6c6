import type { ReactElement } from 'react';

import { AppText, Button, ListRow, RowGroup, Sheet } from '../../../components';
import type { AccountSwitchRequest } from '../../../hooks/account/useSignInFlow';
import type { AccountSwitch } from '../../../types/session';
import { formatCount } from '../../../utils/labels';

const describeRemoval = ({ albumCount, removableCount }: AccountSwitch): string => {
    const keptCount = albumCount - removableCount;
    const keptNote = `${formatCount(keptCount, 'album')} with changes that it doesn't have will stay here and join this account.`;
    return ['They stay safe in the other account.', ...(keptCount > 0 ? [keptNote] : [])].join(' ');
};

/** Asks what happens to albums that last belonged to another account. */
export const AccountSwitchSheet = ({
    request,
}: {
    request: AccountSwitchRequest | null;
}): ReactElement | null =>
    request && (
        <Sheet
            isOpen={request.isOpen}
            title="This is a different account"
            onClose={() => request.answerPrompt('cancel')}
        >
            <AppText color="textMuted">
                This phone has {formatCount(request.albumCount, 'album')} and was last signed in as{' '}
                {request.previousEmail}.
            </AppText>
            <RowGroup>
                <ListRow
                    icon="cloud-upload-outline"
                    title="Add Albums to This Account"
                    subtitle="They stay here and are backed up."
                    onPress={() => request.answerPrompt('add')}
                />
                {request.removableCount > 0 && (
                    <ListRow
                        icon="trash-outline"
                        tone="danger"
                        title={`Remove ${formatCount(request.removableCount, 'Album')} from This Phone`}
                        subtitle={describeRemoval(request)}
                        onPress={() => request.answerPrompt('remove')}
                    />
                )}
            </RowGroup>
            <Button
                variant="secondary"
                label="Cancel"
                onPress={() => request.answerPrompt('cancel')}
            />
        </Sheet>
    );
