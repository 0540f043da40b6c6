import type { CsvOptions, CsvTable, ParsedAlbums } from '../../src/types/csvImport';
import type { Bytes } from '../../src/types/services';
import { findHeaderRow } from '../../src/utils/csv/headerAliases';
import { parseAlbums } from '../../src/utils/csv/parseAlbums';
import { readCsvRows } from '../../src/utils/csv/readRows';
import { createCsvTable } from '../../src/utils/csv/table';

export const DISCOGS_HEADER =
    'Catalog#,Artist,Title,Label,Format,Rating,Released,release_id,CollectionFolder,Date Added,Collection Media Condition,Collection Sleeve Condition,Collection Notes,Collection Signed By';

/** Four albums of the dev catalog, and a cassette. */
export const DISCOGS_CSV = `${DISCOGS_HEADER}
"CL 1355, CL-1355",Miles Davis,Kind Of Blue,"Columbia, Columbia","LP, Album, Mono",5,1959,11,Jazz shelf,2023-05-14 12:00:00,Very Good (VG),Generic,Six-eye label,The trumpeter
none,Nirvana (2),Nevermind,Not On Label (Nirvana Self-released),LP,,0,12,Uncategorized,2023-06-15 12:00:00,Near Mint (NM or M-),,,
TOCP-50201,Radiohead,OK Computer,EMI (3),"CD, Album",,1997,13,Uncategorized,2023-07-16 12:00:00,,,,
TC-1,Kate Bush,Hounds Of Love,EMI,"Cass, Album",,1985,14,Uncategorized,2023-08-17 12:00:00,,,,
none,Massive Attack,Mezzanine,Virgin,"2xLP, Album",4,1998,15,Uncategorized,2023-09-18 12:00:00,,,,
`;

export const encodeText = (text: string): Bytes => new TextEncoder().encode(text);

export const buildCsv = (rowCount: number): string =>
    [
        'Artist,Title',
        ...Array.from({ length: rowCount }, (_, index) => `Artist ${index + 1},Album ${index + 1}`),
    ].join('\n');

export const readTable = (file: string | Bytes): CsvTable => {
    const rows = readCsvRows(typeof file === 'string' ? encodeText(file) : file);
    return createCsvTable(rows, findHeaderRow(rows));
};

export const CSV_OPTIONS: CsvOptions = {
    list: 'collection',
    format: 'cd',
    currency: 'USD',
    dateOrder: null,
};

export const parseCsv = (file: string | Bytes, options: Partial<CsvOptions> = {}): ParsedAlbums =>
    parseAlbums(readTable(file), { ...CSV_OPTIONS, ...options });
