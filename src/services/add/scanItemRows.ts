import { sql } from 'drizzle-orm';

import type { ScanItem, ScanItemChanges } from '../../types/scanQueue';
import { isAnyOf } from '../database/bulkStatements';
import type { SqlExecutor } from '../database/database';
import { scanItems } from '../database/schema/scanItems';

/** Returns the scan queue, oldest item first. */
export const readScanItems = (executor: SqlExecutor): Promise<ScanItem[]> =>
    executor
        .select()
        .from(scanItems)
        .orderBy(sql`rowid`);

/** Returns false when the barcode of `item` is already queued. */
export const insertScanItem = async (executor: SqlExecutor, item: ScanItem): Promise<boolean> => {
    const insertedRows = await executor
        .insert(scanItems)
        .values(item)
        .onConflictDoNothing()
        .returning({ id: scanItems.id });
    return insertedRows.length > 0;
};

export const updateScanItems = async (
    executor: SqlExecutor,
    itemIds: string[],
    changes: ScanItemChanges,
): Promise<void> => {
    await executor.update(scanItems).set(changes).where(isAnyOf(scanItems.id, itemIds));
};

export const deleteScanItems = async (executor: SqlExecutor, itemIds: string[]): Promise<void> => {
    await executor.delete(scanItems).where(isAnyOf(scanItems.id, itemIds));
};
