/** How long a code must be out of view before it counts as a new read. */
export const READ_COOLDOWN_MS = 3_000;

/** The camera reports a code on every frame. This reduces a code held in view to one read. */
export interface ReadFilter {
    /** Records that `barcode` is in view, and returns whether it has just come into view. */
    acceptRead(barcode: string): boolean;
    /** Treats the latest codes as still in view. Call it when reading resumes after a pause. */
    restartCooldown(): void;
}

export const createReadFilter = (getCurrentTime: () => number): ReadFilter => {
    const lastSeenTimes = new Map<string, number>();
    return {
        acceptRead(barcode) {
            const currentTime = getCurrentTime();
            for (const [seenBarcode, lastSeenTime] of lastSeenTimes) {
                if (currentTime - lastSeenTime >= READ_COOLDOWN_MS) {
                    lastSeenTimes.delete(seenBarcode);
                }
            }
            const isNewRead = !lastSeenTimes.has(barcode);
            lastSeenTimes.set(barcode, currentTime);
            return isNewRead;
        },
        restartCooldown() {
            for (const barcode of lastSeenTimes.keys()) {
                lastSeenTimes.set(barcode, getCurrentTime());
            }
        },
    };
};
