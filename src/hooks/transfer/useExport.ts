import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { ExportKind, ExportSummary, TransferProgress } from '../../types/transfer';
import { logError } from '../../utils/errors';
import { getTransferErrorMessage } from '../../utils/transferFile';
import { useAlbumQuery } from '../useAlbumQuery';
import { useRuntime } from '../useRuntime';

interface Export {
    runningKind: ExportKind | null;
    progress: TransferProgress | null;
    errorMessage: string | null;
    exportAlbums(kind: ExportKind): void;
}

export const useExportSummary = (): ExportSummary | undefined =>
    useAlbumQuery(['exportSummary'], ({ transfer }) => transfer.exporter.getExportSummary()).data;

export const useExport = (): Export => {
    const { exporter } = useRuntime().transfer;
    const [progress, setProgress] = useState<TransferProgress | null>(null);
    const { mutate, isPending, variables, error } = useMutation({
        mutationFn: (kind: ExportKind) => exporter.exportAlbums(kind, setProgress),
        onError: logError,
        onSettled: () => setProgress(null),
        gcTime: Infinity,
    });
    return {
        runningKind: isPending ? variables : null,
        progress,
        errorMessage: error ? getTransferErrorMessage(error) : null,
        exportAlbums: mutate,
    };
};
