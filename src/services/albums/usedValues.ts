import { and, count, desc, eq, isNull, ne, sql } from 'drizzle-orm';

import type { SuggestedField } from '../../types/album';
import type { SqlExecutor } from '../database/database';
import { albums } from '../database/schema/albums';

/** Returns the distinct values of `field` among the live albums, most used first. */
export const listUsedValues = async (
    executor: SqlExecutor,
    field: SuggestedField,
): Promise<string[]> => {
    const column = albums[field];
    const rows = await executor
        .select({ value: sql<string>`${column}` })
        .from(albums)
        .where(and(eq(albums.deleted, false), isNull(albums.originalAlbumId), ne(column, '')))
        .groupBy(column)
        .orderBy(desc(count()), column);
    return rows.map(({ value }) => value);
};
