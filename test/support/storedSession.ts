import { createRuntime } from '../../src/store/runtime/runtime';
import type { Services } from '../../src/types/services';
import type { Account } from '../../src/types/session';

const TOKEN = 'stored-token';

export const ACCOUNT: Account = {
    userId: 'user-1',
    email: 'collector@example.com',
    shareEnabled: false,
    shareSlug: null,
    shareUrl: null,
    unlocked: false,
};

/** Signs the device in before the app starts, without a server. */
export const storeSession = async (
    services: Services,
    { isExpired = false, ...changes }: Partial<Account> & { isExpired?: boolean } = {},
) => {
    const { startSession, expireToken } = (await createRuntime(services)).sessionStore.getState();
    await startSession(
        { token: TOKEN, account: { ...ACCOUNT, ...changes } },
        async () => undefined,
    );
    if (isExpired) {
        await expireToken(TOKEN);
    }
};
