import { findAlbumsByBarcode } from '../../src/services/albums/albumMatches';
import type { AlbumService } from '../../src/services/albums/albumService';
import type { Database } from '../../src/services/database/database';

/** The in-page half of bench/list.ts. Durations are in milliseconds. */
export interface ListProbe {
    /** From the moment that the database is open until the first album is laid out. */
    firstRowsDuration: Promise<number>;
    measureAdd(draftsJson: string): Promise<number>;
    measureBarcodeCheck(barcode: string): Promise<number>;
    /** From the input event until the new results are laid out. */
    measureInput(input: Element, text: string): Promise<number>;
    measureClick(control: Element): Promise<number>;
}

declare global {
    interface Window {
        gatefoldListProbe: ListProbe;
    }
}

/** Resolves with the time until a change of the document makes `isFinished` true, plus layout. */
const measureUntil = (isFinished: () => boolean): Promise<number> =>
    new Promise((resolve) => {
        const startTime = performance.now();
        const observer = new MutationObserver(() => {
            if (isFinished()) {
                observer.disconnect();
                document.body.getBoundingClientRect();
                resolve(performance.now() - startTime);
            }
        });
        observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    });

const measureListUpdate = (target: Element, event: Event): Promise<number> => {
    const results = document.querySelector('[data-testid="album-results"]');
    let hasStarted = false;
    const duration = measureUntil(() => {
        const isBusy = results?.getAttribute('aria-busy') === 'true';
        hasStarted ||= isBusy;
        return hasStarted && !isBusy;
    });
    target.dispatchEvent(event);
    return duration;
};

const isAlbumVisible = (): boolean =>
    document
        .querySelector('[data-testid="album-cell"]')
        ?.checkVisibility({ opacityProperty: true }) ?? false;

export const createListProbe = (database: Database, albums: AlbumService): ListProbe => ({
    firstRowsDuration: measureUntil(isAlbumVisible),
    async measureAdd(draftsJson) {
        const drafts = JSON.parse(draftsJson);
        const startTime = performance.now();
        await albums.addAlbums(drafts);
        return performance.now() - startTime;
    },
    async measureBarcodeCheck(barcode) {
        const startTime = performance.now();
        if ((await findAlbumsByBarcode(database.executor, barcode)).length === 0) {
            throw new Error(`No album has the barcode ${barcode}`);
        }
        return performance.now() - startTime;
    },
    measureInput(input, text) {
        // React ignores the event if the value is assigned through the element's own setter.
        Reflect.set(HTMLInputElement.prototype, 'value', text, input);
        return measureListUpdate(input, new InputEvent('input', { bubbles: true }));
    },
    measureClick: (control) =>
        measureListUpdate(control, new MouseEvent('click', { bubbles: true })),
});
