export const MAX_BATCH_SIZE = 500;

/** The number of albums in one request, adapted to the speed of the connection. */
export interface BatchLimit {
    getSize(): number;
    halveSize(failedSize: number): void;
    doubleSize(): void;
}

export const createBatchLimit = (): BatchLimit => {
    let size = MAX_BATCH_SIZE;
    return {
        getSize: () => size,
        halveSize(failedSize) {
            size = Math.ceil(failedSize / 2);
        },
        doubleSize() {
            size = Math.min(size * 2, MAX_BATCH_SIZE);
        },
    };
};
