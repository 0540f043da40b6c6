export const SUPPORT_MESSAGE_STATES = ['queued', 'sent', 'refused'] as const;

/** Values by the name that the user and the support agent see. */
export type Diagnostics = Record<string, string>;

export interface SupportMessage {
    id: string;
    /** The account whose thread holds the message. Null for the signed-out device's thread. */
    userId: string | null;
    body: string;
    fromSupport: boolean;
    /** The server's time once sent, and until then the time of writing. */
    sentAt: string;
    state: (typeof SUPPORT_MESSAGE_STATES)[number];
    refusalReason: string | null;
    diagnostics: Diagnostics | null;
    isRead: boolean;
}

export interface SupportDraft {
    body: string;
    diagnostics: Diagnostics | null;
}
