export interface Account {
    userId: string;
    email: string;
    shareEnabled: boolean;
    shareSlug: string | null;
    shareUrl: string | null;
    unlocked: boolean;
}

/** Signed out: both are null. Sign-in expired: `account` is set and `token` is null. */
export interface Session {
    token: string | null;
    account: Account | null;
}

export interface ActiveSession {
    token: string;
    account: Account;
}

export interface Credentials {
    email: string;
    password: string;
}

/** A sign-in to another account than the one that this phone's albums last belonged to. */
export interface AccountSwitch {
    previousEmail: string;
    albumCount: number;
    /** The number of albums that the previous account holds unchanged. */
    removableCount: number;
}

export type AccountSwitchChoice = 'add' | 'remove' | 'cancel';

export type AccountSwitchPrompt = (accountSwitch: AccountSwitch) => Promise<AccountSwitchChoice>;
