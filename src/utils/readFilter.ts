/** How long a code must be out of view before it counts as a new read. */
export const READ_COOLDOWN_MS = 3_000;

/** A blurred frame can decode to wrong digits with a valid check digit, but rarely twice. */
const REQUIRED_FRAME_COUNT = 2;

/** The camera reports a code on every frame. This reduces a code held in view to one read. */
export interface ReadFilter {
    /** Records that `barcode` is in view, and returns true for the frame that confirms it. */
    acceptRead(barcode: string): boolean;
    /** Treats the latest codes as still in view. Call it when reading resumes after a pause. */
    restartCooldown(): void;
}

export const createReadFilter = (getCurrentTime: () => number): ReadFilter => {
    const detections = new Map<string, { frameCount: number; lastSeenTime: number }>();
    return {
        acceptRead(barcode) {
            const currentTime = getCurrentTime();
            for (const [seenBarcode, { lastSeenTime }] of detections) {
                if (currentTime - lastSeenTime >= READ_COOLDOWN_MS) {
                    detections.delete(seenBarcode);
                }
            }
            const frameCount = (detections.get(barcode)?.frameCount ?? 0) + 1;
            detections.set(barcode, { frameCount, lastSeenTime: currentTime });
            return frameCount === REQUIRED_FRAME_COUNT;
        },
        restartCooldown() {
            for (const detection of detections.values()) {
                detection.lastSeenTime = getCurrentTime();
            }
        },
    };
};
