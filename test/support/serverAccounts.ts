import { randomUUID } from 'node:crypto';

import type { Account } from '../../src/types/session';

export const TEST_PASSWORD = 'correct horse battery';

export interface TestAccount {
    email: string;
    password: string;
    token: string;
    account: Account;
}

/** Sends a POST if `body` is given, else a GET, and returns the JSON of a successful response. */
export const requestJson = async <Data>(
    url: string,
    { token, body }: { token?: string; body?: unknown } = {},
): Promise<Data> => {
    const response = await fetch(url, {
        method: body === undefined ? 'GET' : 'POST',
        headers: {
            'Content-Type': 'application/json',
            ...(token && { Authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
        throw new Error(`${url} returned status ${response.status}: ${text}`);
    }
    return JSON.parse(text || 'null');
};

export const createUniqueEmail = () => `vinyl.${randomUUID().slice(0, 8)}@example.com`;

/** Signs up through the API of the server at `apiUrl`. */
export const createServerAccount = async (
    apiUrl: string,
    email = createUniqueEmail(),
): Promise<TestAccount> => {
    const body = { email, password: TEST_PASSWORD };
    const session = await requestJson<Pick<TestAccount, 'token' | 'account'>>(
        `${apiUrl}/auth/signup`,
        { body },
    );
    return { ...body, ...session };
};
