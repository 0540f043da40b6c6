import { type Column, sql } from 'drizzle-orm';

import { getCustomCoverFileName, getProviderCoverFileName } from '../../utils/coverFileNames';
import type { SqlExecutor } from '../database/database';
import { albums } from '../database/schema/albums';

export interface CoverInventory {
    /** Provider covers that an album uses and that have no file. */
    missingUrls: string[];
    /** Photos that an album uses and that have no file. */
    missingKeys: string[];
    /** Files that no album uses, counting deleted albums and conflict copies as users. */
    unusedFileNames: string[];
}

/** Reads from the column's index, as one JSON value: searches wait while the statement runs. */
const readReferences = async (executor: SqlExecutor, column: Column): Promise<string[]> => {
    const [referencesJson] = await executor.get<[string]>(
        sql`SELECT json_group_array(${column}) FROM ${albums} WHERE ${column} IS NOT NULL`,
    );
    return JSON.parse(referencesJson);
};

export const buildCoverInventory = async (
    executor: SqlExecutor,
    fileNames: string[],
): Promise<CoverInventory> => {
    const coverUrls = await readReferences(executor, albums.coverUrl);
    const coverKeys = await readReferences(executor, albums.customCoverKey);

    const existingFileNames = new Set(fileNames);
    const unusedFileNames = new Set(fileNames);
    /** Returns whether the file exists. */
    const markFileUsed = (fileName: string): boolean => {
        unusedFileNames.delete(fileName);
        return existingFileNames.has(fileName);
    };

    const missingUrls = coverUrls.filter((url) => !markFileUsed(getProviderCoverFileName(url)));
    const missingKeys = coverKeys.filter((key) => !markFileUsed(getCustomCoverFileName(key)));
    return { missingUrls, missingKeys, unusedFileNames: [...unusedFileNames] };
};
