import { loadPrice, PRICE_TIMEOUT_MS } from '../../src/services/unlockPrice';

jest.useFakeTimers();

it('rejects when the store does not answer within the timeout', async () => {
    const billing = { getPrice: () => new Promise<string>(() => undefined) };
    const price = loadPrice(billing, new AbortController().signal);

    jest.advanceTimersByTime(PRICE_TIMEOUT_MS);

    await expect(price).rejects.toThrow('No price');
});
