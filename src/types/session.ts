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
