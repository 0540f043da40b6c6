import type { TransferProgress } from '../types/transfer';

/** Returns "500 of 2,500". */
export const formatProgress = ({ completedCount, totalCount }: TransferProgress): string =>
    `${completedCount.toLocaleString()} of ${totalCount.toLocaleString()}`;

export const getProgressFraction = ({ completedCount, totalCount }: TransferProgress): number =>
    totalCount > 0 ? completedCount / totalCount : 0;
