import { ApiError } from '../../utils/errors';

export const MAX_BATCH_SIZE = 500;

/** The number of albums in one request, adapted to the speed of the connection. */
export interface BatchLimit {
    getSize(): number;
    /** Awaits `request`. If it times out, the size becomes half of `albumCount`. */
    halveOnTimeout<Data>(albumCount: number, request: Promise<Data>): Promise<Data>;
    doubleSize(): void;
}

export const createBatchLimit = (): BatchLimit => {
    let size = MAX_BATCH_SIZE;
    return {
        getSize: () => size,
        async halveOnTimeout(albumCount, request) {
            try {
                return await request;
            } catch (error) {
                if (error instanceof ApiError && error.kind === 'timeout') {
                    size = Math.ceil(albumCount / 2);
                }
                throw error;
            }
        },
        doubleSize() {
            size = Math.min(size * 2, MAX_BATCH_SIZE);
        },
    };
};
