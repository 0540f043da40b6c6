import { nanoid } from 'nanoid';

import type { AlbumChanges } from '../../src/types/album';
import { createAlbum } from '../../src/utils/albumRevision';
import { buildDraft } from './factories';

/** Returns an album as the database would hold it. */
export const buildAlbum = (changes: AlbumChanges = {}) =>
    createAlbum(buildDraft(changes), { currentTime: 0, ownerId: null, createId: nanoid });
