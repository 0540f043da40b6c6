import { nanoid } from 'nanoid';

import type { AlbumChanges } from '../../src/types/album';
import { listDifferences } from '../../src/utils/albumComparison';
import { createAlbum } from '../../src/utils/albumRevision';
import { buildDraft, buildTracks } from '../support/factories';

const buildAlbum = (changes: AlbumChanges = {}) =>
    createAlbum(buildDraft(changes), { currentTime: 0, ownerId: null, createId: nanoid });

it('lists only the fields that differ', () => {
    expect(listDifferences(buildAlbum({ mediaGrade: 'VG+' }), buildAlbum())).toEqual([
        { field: 'mediaGrade', label: 'Media grade', values: ['Very Good Plus', null] },
    ]);
});

it('tells a rating of 0 from no rating', () => {
    expect(listDifferences(buildAlbum({ rating: 0 }), buildAlbum())).toMatchObject([
        { values: ['0 stars', null] },
    ]);
});

it('compares tracks by content, not by id', () => {
    const [first, second] = [1, 2].map((count) => buildAlbum({ tracks: buildTracks(count) }));

    expect(listDifferences(first, second)).toMatchObject([
        { label: 'Track 2', values: [null, '2. Track 2 · 9:22'] },
    ]);
});

it('shows a deletion as a difference', () => {
    expect(listDifferences({ ...buildAlbum(), deleted: true }, buildAlbum())).toMatchObject([
        { values: ['Deleted', 'Collection'] },
    ]);
});
