import { startRuntime } from '../support/startRuntime';
import { storeSession } from '../support/storedSession';
import { createTestServices } from '../support/testServices';

it('launches with an expired sign-in when the token cannot be read', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const services = createTestServices();
    await storeSession(services);
    jest.spyOn(services.secretStorage, 'getItem').mockRejectedValue(new Error('Keystore failure'));

    const { sessionStore } = await startRuntime(services);

    expect(sessionStore.getState()).toMatchObject({ token: null, account: expect.anything() });
});
