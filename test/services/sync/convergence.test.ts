import { millisecondsInDay } from 'date-fns/constants';
import * as fc from 'fast-check';

import type { Album } from '../../../src/types/album';
import { DEVICE_COUNT, startSimulation, type Step } from '../../support/sync/simulation';
import { setUpSyncServer } from '../../support/sync/syncServer';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 10);
const SEED = Number(process.env.SYNC_SEED ?? 1959);
const TIMEOUT_PER_RUN_MS = 30_000;

const ACTION_WEIGHTS: Record<Step['action'], number> = {
    addAlbum: 1,
    editAlbum: 12,
    openForm: 2,
    saveForm: 2,
    deleteAlbum: 2,
    restoreAlbum: 2,
    resolveConflict: 2,
    runSync: 8,
    dropRequest: 2,
    dropResponse: 3,
    editDuringSync: 4,
    killDuringSync: 3,
    restartApp: 1,
    passAbsence: 1,
    backUpServer: 1,
    restoreServer: 1,
};

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
    action: fc.oneof(
        ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
            arbitrary: fc.constant(action as Step['action']),
            weight,
        })),
    ),
    deviceIndex: fc.nat(DEVICE_COUNT - 1),
    selector: fc.nat(59),
});

const clockOffsetsArbitrary = fc.array(
    fc.integer({ min: -2 * millisecondsInDay, max: 2 * millisecondsInDay }),
    { minLength: DEVICE_COUNT, maxLength: DEVICE_COUNT },
);

const server = setUpSyncServer();

/** Devices purge the content of a deletion at different times. */
const getComparableRow = (row: Album) =>
    row.deleted ? { id: row.id, revisionIds: row.revisionIds, syncState: row.syncState } : row;

const listRevisions = (rows: Pick<Album, 'id' | 'revisionIds'>[]) =>
    rows.map(({ id, revisionIds }) => `${id} ${revisionIds[0]}`).sort();

const checkConvergence = async (clockOffsets: number[], steps: Step[]) => {
    const simulation = await startSimulation(server, clockOffsets);
    for (const step of steps) {
        await simulation.runStep(step);
    }

    const [rows, ...otherDevicesRows] = await simulation.settleDevices();

    for (const otherRows of otherDevicesRows) {
        expect(otherRows.map(getComparableRow)).toEqual(rows.map(getComparableRow));
    }
    expect(listRevisions(await server.pullAlbums(simulation.account))).toEqual(listRevisions(rows));
    expect(rows.filter(({ syncState }) => syncState === 'pending')).toEqual([]);
    expect(simulation.findLostEdits(rows)).toEqual([]);
};

it(
    'three devices converge, and every edit is the winner, a conflict copy or edited over',
    () =>
        fc.assert(
            fc
                .asyncProperty(
                    clockOffsetsArbitrary,
                    fc.array(stepArbitrary, { minLength: 30, maxLength: 70, size: 'max' }),
                    checkConvergence,
                )
                .afterEach(async () => void (await server.closeDevices())),
            { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true },
        ),
    RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
