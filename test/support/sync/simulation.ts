import { millisecondsInDay } from 'date-fns/constants';

import { purgeDeletedAlbums } from '../../../src/services/albums/deletedAlbums';
import { discardCopy, restoreCopy } from '../../../src/services/sync/conflicts';
import type { Album } from '../../../src/types/album';
import { isLiveAlbum } from '../../../src/utils/albumRevision';
import type { Device, Interceptor } from './device';
import { dropRequest, dropResponse, runBeforeResponse } from './interceptors';
import type { SyncServer } from './syncServer';

export const DEVICE_COUNT = 3;
const ABSENCE_DAYS = 35;
const STEP_DURATION_MS = 1_000;
const SYNC_PATHS = ['/sync/push', '/sync/pull'];

export interface Step {
    action: keyof ReturnType<typeof createActions>;
    deviceIndex: number;
    /** Selects the album, request or statement that the action applies to. */
    selector: number;
}

interface History {
    currentTime: number;
    /** Each edit writes notes that no other edit has. */
    edits: Album[];
    /** The revisions that a user saw and then replaced. */
    replacedRevisionIds: Set<string>;
}

const selectItem = <Item>(items: Item[], selector: number): Item | undefined =>
    items[selector % items.length];

const createActions = (server: SyncServer, devices: Device[], history: History) => {
    const openedAlbums = new Map<Device, Album>();
    const createNotes = () => `Edit ${history.edits.length}`;
    const recordReplacement = (album: Album) =>
        history.replacedRevisionIds.add(album.revisionIds[0]);

    const selectRow = async (device: Device, selector: number, isEligible = isLiveAlbum) =>
        selectItem((await device.listRows()).filter(isEligible), selector);

    const saveEdit = async (device: Device, openedAlbum?: Album) => {
        if (openedAlbum) {
            recordReplacement(openedAlbum);
            const notes = createNotes();
            history.edits.push(await device.runtime.albums.editAlbum(openedAlbum, { notes }));
        }
    };

    const editAlbum = async (device: Device, selector: number) =>
        saveEdit(device, await selectRow(device, selector));

    const syncWithInterceptor = async (
        device: Device,
        selector: number,
        interceptor: Interceptor,
    ) => {
        const path = selectItem(SYNC_PATHS, selector)!;
        device.interceptRequests(path, interceptor);
        await device.attemptSync();
        device.interceptRequests(path);
    };

    return {
        editAlbum,
        async addAlbum(device) {
            history.edits.push(await device.addAlbum({ notes: createNotes() }));
        },
        async openForm(device, selector) {
            openedAlbums.set(device, await selectRow(device, selector));
        },
        async saveForm(device) {
            const openedAlbum = openedAlbums.get(device);
            const storedAlbum = openedAlbum && (await device.getAlbum(openedAlbum.id));
            // New notes replace the unsent notes that the same user wrote on the same device.
            if (storedAlbum?.syncState === 'pending') {
                recordReplacement(storedAlbum);
            }
            await saveEdit(device, openedAlbum);
            openedAlbums.delete(device);
        },
        async deleteAlbum(device, selector) {
            const album = await selectRow(device, selector);
            if (album) {
                recordReplacement(album);
                await device.deleteAlbum(album.id);
            }
        },
        async restoreAlbum(device, selector) {
            const album = selectItem(await device.runtime.albums.listDeletedAlbums(), selector);
            await device.runtime.albums.restoreAlbums(album ? [album.id] : []);
        },
        async resolveConflict(device, selector) {
            const copy = await selectRow(
                device,
                selector,
                (row) => !row.deleted && !isLiveAlbum(row),
            );
            if (copy) {
                recordReplacement(copy);
                const album = await device.getAlbum(copy.originalAlbumId);
                const keepsCopy = selector % 2 === 0;
                if (keepsCopy) {
                    recordReplacement(album);
                }
                await device.runtime.albums.runWrite((writer) =>
                    keepsCopy ? restoreCopy(writer, album, copy) : discardCopy(writer, copy),
                );
            }
        },
        runSync: (device) => device.runSync(),
        dropRequest: (device, selector) => syncWithInterceptor(device, selector, dropRequest),
        dropResponse: (device, selector) => syncWithInterceptor(device, selector, dropResponse),
        async editDuringSync(device, selector) {
            const albumSelector = Math.floor(selector / SYNC_PATHS.length);
            const editAgain = runBeforeResponse(() => editAlbum(device, albumSelector));
            await editAlbum(device, albumSelector);
            await syncWithInterceptor(device, selector, editAgain);
        },
        killDuringSync(device, selector) {
            let statementCount = 0;
            return device.syncUntilKilled(() => statementCount++ === selector);
        },
        restartApp: (device) => device.restartApp(),
        /** The other devices keep syncing while `absentDevice` is switched off. */
        async passAbsence(absentDevice) {
            for (const device of devices.filter((device) => device !== absentDevice)) {
                await device.runSync();
            }
            openedAlbums.clear();
            history.currentTime += ABSENCE_DAYS * millisecondsInDay;
            await server.purgeAfterDays(ABSENCE_DAYS);
            for (const { runtime } of devices) {
                await purgeDeletedAlbums(
                    runtime.database.executor,
                    runtime.services.getCurrentTime(),
                );
            }
        },
        backUpServer: () => server.backUpAlbums(),
        restoreServer: () => server.restoreBackup(),
    } satisfies Record<string, (device: Device, selector: number) => Promise<unknown>>;
};

/** Signs in one device for each of `clockOffsets`. Ids and clocks depend on the steps alone. */
export const startSimulation = async (server: SyncServer, clockOffsets: number[]) => {
    const account = await server.createAccount();
    const history: History = { currentTime: Date.now(), edits: [], replacedRevisionIds: new Set() };
    const devices = await Promise.all(
        clockOffsets.map((clockOffset, deviceIndex) => {
            let idCount = 0;
            const createId = () => `${deviceIndex}-${String(idCount++).padStart(19, '0')}`;
            const getCurrentTime = () => history.currentTime + clockOffset;
            return server.createSignedInDevice(account, { services: { createId, getCurrentTime } });
        }),
    );
    const actions = createActions(server, devices, history);

    /** Every device pushes, and then every device pulls what the others pushed. */
    const settleDevices = async () => {
        for (const device of [...devices, ...devices]) {
            await device.runSync();
        }
        return Promise.all(devices.map((device) => device.listRows()));
    };

    await server.backUpAlbums();
    for (const device of devices) {
        await actions.addAlbum(device);
    }
    await settleDevices();

    return {
        account,
        settleDevices,
        runStep({ action, deviceIndex, selector }: Step) {
            history.currentTime += STEP_DURATION_MS;
            return actions[action](devices[deviceIndex], selector);
        },
        findLostEdits: (rows: Album[]) =>
            history.edits.filter(
                ({ notes, revisionIds }) =>
                    !history.replacedRevisionIds.has(revisionIds[0]) &&
                    !rows.some((row) => !row.deleted && row.notes === notes),
            ),
    };
};
