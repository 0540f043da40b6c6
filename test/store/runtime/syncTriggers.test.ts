import { createRuntime } from '../../../src/store/runtime/runtime';
import { startSyncTriggers } from '../../../src/store/runtime/syncTriggers';
import { buildDraft } from '../../support/factories';
import { createTestServices } from '../../support/testServices';

const startTriggers = async ({ token = 'token', isOnline = true, isForeground = true } = {}) => {
    const services = createTestServices();
    const runtime = await createRuntime(services);
    runtime.sessionStore.setState({ token });
    runtime.connectivityStore.setState({ isOnline, isForeground });
    const scheduler = {
        requestSync: jest.fn(),
        scheduleSync: jest.fn(),
        flushSchedule: jest.fn(),
        cancelSync: jest.fn(),
    };
    startSyncTriggers(runtime, scheduler, async () => undefined);
    return { ...runtime, ...scheduler, liveUpdates: services.liveUpdates };
};

it('syncs at launch', async () => {
    const { requestSync } = await startTriggers();

    expect(requestSync).toHaveBeenCalledTimes(1);
});

it('syncs after a sign-in', async () => {
    const { sessionStore, requestSync } = await startTriggers({ token: null });

    sessionStore.setState({ token: 'token' });

    expect(requestSync).toHaveBeenCalledTimes(1);
});

it.each(['isOnline', 'isForeground'])('syncs when %s becomes true', async (flagName) => {
    const { connectivityStore, requestSync } = await startTriggers({ [flagName]: false });

    connectivityStore.setState({ [flagName]: true });

    expect(requestSync).toHaveBeenCalledTimes(1);
});

it.each(['connect', 'albums_changed'] as const)('syncs on the live event %s', async (event) => {
    const { liveUpdates, requestSync } = await startTriggers();
    requestSync.mockClear();

    liveUpdates.emitEvent(event);

    expect(requestSync).toHaveBeenCalledTimes(1);
});

it('schedules a sync after an edit', async () => {
    const { albums, scheduleSync } = await startTriggers();

    await albums.addAlbums([buildDraft()]);

    expect(scheduleSync).toHaveBeenCalledTimes(1);
});

it('starts the scheduled sync when the app leaves the foreground', async () => {
    const { connectivityStore, flushSchedule } = await startTriggers();

    connectivityStore.setState({ isForeground: false });

    expect(flushSchedule).toHaveBeenCalledTimes(1);
});

it('closes the socket in the background', async () => {
    const { connectivityStore, liveUpdates, requestSync } = await startTriggers();
    requestSync.mockClear();

    connectivityStore.setState({ isForeground: false });
    liveUpdates.emitEvent('albums_changed');

    expect(requestSync).not.toHaveBeenCalled();
});
