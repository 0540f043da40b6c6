import type { Account } from '../../types/session';
import type { ApiClient } from './apiClient';

export type ShareAction = 'enable' | 'disable' | 'regenerate';
export type ShareFields = Pick<Account, 'shareEnabled' | 'shareSlug' | 'shareUrl'>;

/** Performs `action` on the account's share link and returns the account fields that result. */
export const changeShareLink = async (
    api: ApiClient,
    token: string,
    action: ShareAction,
): Promise<ShareFields> => {
    if (action === 'disable') {
        await api.send({ token }, (client, init) => client.DELETE('/share', { ...init }));
        return { shareEnabled: false, shareSlug: null, shareUrl: null };
    }
    const path = action === 'enable' ? '/share' : '/share/regenerate';
    const { slug, url } = await api.send({ token }, (client, init) =>
        client.POST(path, { ...init }),
    );
    return { shareEnabled: true, shareSlug: slug, shareUrl: url };
};
