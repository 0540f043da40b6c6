import { createDatabase, type Database } from '../../services/database/database';
import { prepareDatabase } from '../../services/database/prepareDatabase';
import type { Services } from '../../types/services';
import { logError } from '../../utils/errors';
import { combineUnsubscribes } from '../../utils/subscriptions';
import { createAccountRuntime, type AccountRuntime } from './accountRuntime';
import { createAddRuntime, type AddRuntime } from './addRuntime';
import { createBaseRuntime } from './baseRuntime';
import { createCoreRuntime, type CoreRuntime } from './coreRuntime';
import { createSupportRuntime, type SupportRuntime } from './supportRuntime';
import { createTransferRuntime, type TransferRuntime } from './transferRuntime';

/** Every service and store of one running app. */
export interface Runtime extends CoreRuntime {
    add: AddRuntime;
    transfer: TransferRuntime;
    account: AccountRuntime;
    support: SupportRuntime;
}

const assembleRuntime = async (services: Services, database: Database): Promise<Runtime> => {
    const core = await createCoreRuntime(await createBaseRuntime(services, database));
    const [add, transfer, account, support] = await Promise.all([
        createAddRuntime(core),
        createTransferRuntime(core),
        createAccountRuntime(core),
        createSupportRuntime(core),
    ]);
    return {
        ...core,
        add,
        transfer,
        account,
        support,
        start: () =>
            combineUnsubscribes(
                [core, add, transfer, account, support].map((part) => part.start()),
            ),
    };
};

/** Opens and migrates the database and loads the stored state. A failure changes no data. */
export const createRuntime = async (services: Services): Promise<Runtime> => {
    const database = createDatabase(await services.openDatabase());
    try {
        await prepareDatabase(database);
        return await assembleRuntime(services, database);
    } catch (error) {
        await database.close().catch(logError);
        throw error;
    }
};
