-- Rows as schema version 1 stores them. Never update this file for a later schema.
INSERT INTO albums VALUES (
    'live', 'owner', 0, NULL, 'pending', NULL, 'r1', '["r2","r1"]', '2026-01-01T00:00:00.000Z',
    '2026-02-01T00:00:00.000Z', 'collection', 'vinyl', NULL, 'Björk', 'Homogenic', 'Elektra', 1997,
    'Electronic', 'https://covers.example/homogenic.jpg', 'photo', 'source', NULL, 'US', 'Reissue',
    4, '2026-01-01', '12.50', 'USD', 'Corner Records', 'NM', 'VG+', 'Attic', NULL, 'Signed',
    '[{"id":"t1","disc":1,"position":1,"title":"Jóga","lengthSec":305,"printedNumber":"A2","artist":null}]'
), (
    'deleted', NULL, 1, NULL, 'local', NULL, NULL, '["r1"]', '2026-01-01T00:00:00.000Z',
    '2026-02-01T00:00:00.000Z', 'wishlist', 'cd', NULL, 'Air', 'Moon Safari', NULL, NULL, NULL, NULL,
    NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'EUR', NULL, NULL, NULL, NULL, '9.00', '', '[]'
);
INSERT INTO album_listings VALUES (
    'live', 'collection', 'vinyl', 'Björk', 'bjork', 'homogenic', 1997, '2026-01-01T00:00:00.000Z',
    NULL, 'Electronic', 'electronic', 'Elektra', 'elektra', '12.50', 'USD', 305, ' bjork homogenic',
    ' bjork homogenic elektra attic signed joga'
);
INSERT INTO scan_items VALUES ('scan', '0074646493526', 'collection', NULL, 0);
INSERT INTO synced_covers VALUES ('photo', NULL);
