import { startRuntime } from '../support/startRuntime';
import { createTestServices } from '../support/testServices';

it('tells the user when a setting cannot be saved', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const services = createTestServices();
    const { settingsStore, feedbackStore } = await startRuntime(services);
    jest.spyOn(services.settingsStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

    await settingsStore.getState().updateSettings({ defaultFormat: 'vinyl' });

    expect(feedbackStore.getState().toast?.message).toContain('out of storage space');
});
