import type { AlbumDraft } from '../../src/types/album';

/** Options that an automated browser sets on `window.gatefoldPreview` before the page loads. */
export interface PreviewOptions {
    apiUrl?: string;
    /** Added when the database holds no album, regardless of the album limit. */
    initialAlbums?: AlbumDraft[];
    /** Exposes `window.gatefoldListProbe` to the list benchmark. */
    hasListProbe?: boolean;
}

declare global {
    interface Window {
        gatefoldPreview?: PreviewOptions;
    }
}

export const getPreviewOptions = (): PreviewOptions => window.gatefoldPreview ?? {};
