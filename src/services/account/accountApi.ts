import type { Account, ActiveSession, Credentials } from '../../types/session';
import type { ApiClient } from '../api/apiClient';

export interface PasswordReset extends Credentials {
    code: string;
}

export interface PasswordChange {
    currentPassword: string;
    newPassword: string;
}

/** The account endpoints. Each rejects with an `ApiError`. */
export interface AccountApi {
    signUp(credentials: Credentials): Promise<ActiveSession>;
    signIn(credentials: Credentials): Promise<ActiveSession>;
    requestResetCode(email: string): Promise<unknown>;
    resetPassword(reset: PasswordReset): Promise<ActiveSession>;
    revokeToken(token: string): Promise<unknown>;
    fetchAccount(token: string, signal?: AbortSignal): Promise<Account>;
    fetchAccountStatus(
        token: string,
        userId: string,
    ): Promise<{ exists: boolean; syncEpoch: string }>;
    changePassword(token: string | null, change: PasswordChange): Promise<unknown>;
    deleteAccount(token: string | null, password: string): Promise<unknown>;
}

export const createAccountApi = (api: ApiClient): AccountApi => ({
    signUp: (body) =>
        api.send({}, (client, init) => client.POST('/auth/signup', { ...init, body })),
    signIn: (body) => api.send({}, (client, init) => client.POST('/auth/login', { ...init, body })),
    requestResetCode: (email) =>
        api.send({}, (client, init) =>
            client.POST('/auth/password-reset', { ...init, body: { email } }),
        ),
    resetPassword: (body) =>
        api.send({}, (client, init) =>
            client.POST('/auth/password-reset/confirm', { ...init, body }),
        ),
    revokeToken: (token) =>
        api.send({ token }, (client, init) => client.POST('/auth/logout', { ...init })),
    fetchAccount: (token, signal) =>
        api.send({ token, signal }, (client, init) => client.GET('/account', { ...init })),
    fetchAccountStatus: (token, userId) =>
        api.send({ token }, (client, init) =>
            client.GET('/accounts/{user_id}', { ...init, params: { path: { user_id: userId } } }),
        ),
    changePassword: (token, body) =>
        api.send({ token }, (client, init) => client.POST('/account/password', { ...init, body })),
    deleteAccount: (token, password) =>
        api.send({ token }, (client, init) =>
            client.DELETE('/account', { ...init, body: { password } }),
        ),
});
