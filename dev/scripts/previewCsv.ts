/** Prints the albums and skipped rows that the app reads from a CSV file, as JSON. */
import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { ALBUM_FORMATS } from '../../src/types/album';
import { DATE_ORDERS, type ParsedAlbums } from '../../src/types/csvImport';
import { FIELD_LABELS, findHeaderRow } from '../../src/utils/csv/headerAliases';
import { parseAlbums } from '../../src/utils/csv/parseAlbums';
import { readCsvRows } from '../../src/utils/csv/readRows';
import { SOURCE_CONVENTIONS } from '../../src/utils/csv/sources';
import { createCsvTable, detectDateOrder } from '../../src/utils/csv/table';
import { assertFileSize, MAX_CSV_BYTES } from '../../src/utils/transferFile';
import { CURRENCY_PATTERN } from '../../src/utils/price';

const USAGE =
    'Usage: npm run -s preview:csv -- FILE [--format cd|vinyl] [--currency USD] [--date-order dayFirst|monthFirst]';

const argumentsSchema = z.object({
    positionals: z.tuple([z.string()]),
    values: z.object({
        format: z.enum(ALBUM_FORMATS).default('cd'),
        currency: z.string().regex(CURRENCY_PATTERN).default('USD'),
        'date-order': z.enum(DATE_ORDERS).nullable().default(null),
    }),
});

const previewCsv = (): ParsedAlbums => {
    const { data: parsedArguments } = argumentsSchema.safeParse(
        parseArgs({
            allowPositionals: true,
            options: {
                format: { type: 'string' },
                currency: { type: 'string' },
                'date-order': { type: 'string' },
            },
        }),
    );
    if (!parsedArguments) {
        throw new Error(USAGE);
    }
    const { format, currency, 'date-order': dateOrder } = parsedArguments.values;
    // npm runs a script in the project root, and passes the caller's directory as INIT_CWD.
    const filePath = resolve(process.env.INIT_CWD ?? '', parsedArguments.positionals[0]);
    assertFileSize(statSync(filePath).size, MAX_CSV_BYTES);

    const rows = readCsvRows(readFileSync(filePath));
    const table = createCsvTable(rows, findHeaderRow(rows));
    const { ambiguousDate } = detectDateOrder(table);
    if (ambiguousDate && !dateOrder) {
        throw new Error(
            `Day and month are ambiguous in "${ambiguousDate}". Pass --date-order dayFirst or --date-order monthFirst.`,
        );
    }
    if (!table.headerRow) {
        const labels = table.columns.map(({ target }) =>
            target === 'ignored' ? target : FIELD_LABELS[target],
        );
        console.error(`No header row found. The columns are read as: ${labels.join(', ')}.`);
    }
    const list = SOURCE_CONVENTIONS[table.source].list ?? 'collection';
    return parseAlbums(table, { list, format, currency, dateOrder });
};

// The app reads a time without an offset in the device's zone. UTC makes the output reproducible.
process.env.TZ = 'UTC';

try {
    const { albums, skippedRows } = previewCsv();
    console.log(JSON.stringify({ albums, skippedRows }, null, 2));
} catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
}
