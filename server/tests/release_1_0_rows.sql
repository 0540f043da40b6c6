-- Rows as release 1.0 stores them. Never update this file for a later schema.
INSERT INTO accounts (id, email, password_hash, unlocked, album_count)
VALUES (gen_random_uuid(), 'owner@example.com', 'hash', false, 2);

-- The text of the album with 1,000 tracks exceeds the size of an index entry.
INSERT INTO albums (
    owner_id, id, list, format, artist, title, release_year, tracks, notes, currency, added_at,
    updated_at, deleted, revision_ids, server_updated_at, version_stored_at, byte_count,
    artist_sort_key, title_sort_key, search_text, track_search_text
)
SELECT
    accounts.id, track_count, 'collection', 'cd', 'Bach', 'Cantatas', 1989,
    json_agg(json_build_object(
        'id', number::text, 'disc', 1, 'position', number, 'title', md5(number::text),
        'lengthSec', null, 'printedNumber', null, 'artist', null
    )),
    'Signed', 'EUR', now(), now(), false, '["r1"]', now(), now(), 200 * track_count,
    'bach', 'cantatas', 'bach cantatas 1989', string_agg(md5(number::text), ' ')
FROM accounts, unnest(ARRAY[1, 1000]) AS track_count, generate_series(1, track_count) AS number
GROUP BY accounts.id, track_count;
