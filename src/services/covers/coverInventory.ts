import { isNotNull, or } from 'drizzle-orm';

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

export const buildCoverInventory = async (
    executor: SqlExecutor,
    fileNames: string[],
): Promise<CoverInventory> => {
    const references = await executor
        .select({ coverUrl: albums.coverUrl, customCoverKey: albums.customCoverKey })
        .from(albums)
        .where(or(isNotNull(albums.coverUrl), isNotNull(albums.customCoverKey)));

    const existingFileNames = new Set(fileNames);
    const unusedFileNames = new Set(fileNames);
    const missingUrls: string[] = [];
    const missingKeys: string[] = [];
    /** Returns whether the file exists. */
    const markFileUsed = (fileName: string): boolean => {
        unusedFileNames.delete(fileName);
        return existingFileNames.has(fileName);
    };

    for (const { coverUrl, customCoverKey } of references) {
        if (customCoverKey && !markFileUsed(getCustomCoverFileName(customCoverKey))) {
            missingKeys.push(customCoverKey);
        }
        if (coverUrl && !markFileUsed(getProviderCoverFileName(coverUrl))) {
            missingUrls.push(coverUrl);
        }
    }
    return { missingUrls, missingKeys, unusedFileNames: [...unusedFileNames] };
};
