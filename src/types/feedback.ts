export interface ToastRequest {
    message: string;
    tone?: 'success' | 'info' | 'error';
    action?: { label: string; onPress: () => void };
}

export interface ConfirmationRequest {
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
}
