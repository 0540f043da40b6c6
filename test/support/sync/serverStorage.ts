import { PYTHON_COMMAND, startLineProcess } from '../lineProcess';

export type StorageSettings = { DATABASE_URL: string; MEDIA_DIRECTORY: string };

export interface ServerStorage {
    settings: StorageSettings;
    executeSql(statements: string): Promise<string>;
    deleteStorage(): Promise<void>;
}

/** Creates a database and a media directory that outlive the server processes that use them. */
export const createServerStorage = async (): Promise<ServerStorage> => {
    const holder = startLineProcess(`${PYTHON_COMMAND} test/support/sync/hold_storage.py`);
    return {
        settings: JSON.parse(await holder.readLine()),
        executeSql: holder.exchangeLine,
        deleteStorage: holder.closeInput,
    };
};
