import type { AddTarget } from '../../types/addRoutes';
import type { AlbumDraft, AlbumFormat } from '../../types/album';
import type { LookupResult } from '../../types/lookup';
import { createReleaseDraft } from '../../utils/releaseDraft';
import { useLocale } from '../useLocale';
import { useSettingsStore } from '../useSettingsStore';

type CreateDraft = (release: LookupResult, target?: AddTarget, format?: AlbumFormat) => AlbumDraft;

/** Returns a function that creates a draft, by default in the release's own format. */
export const useCreateDraft = (): CreateDraft => {
    const defaultFormat = useSettingsStore((state) => state.defaultFormat);
    const { currency } = useLocale();
    return (release, target = { list: 'collection' }, format = release.format ?? defaultFormat) =>
        createReleaseDraft(release, {
            list: target.list,
            barcode: target.barcode,
            format,
            currency,
        });
};
