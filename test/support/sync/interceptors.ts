import { REQUEST_TIMEOUT_MS } from '../../../src/services/api/apiClient';
import type { Device, Interceptor } from './device';

export const passRequest: Interceptor = (forwardRequest) => forwardRequest();

export const dropRequest: Interceptor = () => Promise.reject(new TypeError('Request dropped'));

export const dropResponse: Interceptor = async (forwardRequest) => {
    await (await forwardRequest()).arrayBuffer();
    throw new TypeError('Response dropped');
};

export const answerAsCaptivePortal: Interceptor = async () =>
    new Response('<html>Accept the terms to go online</html>', {
        headers: { 'Content-Type': 'text/html' },
    });

/** Runs `action` after the server has answered and before the app sees the answer. */
export const runBeforeResponse =
    (action: () => Promise<unknown>): Interceptor =>
    async (forwardRequest) => {
        const response = await forwardRequest();
        const body = response.body && (await response.arrayBuffer());
        await action();
        return new Response(body, response);
    };

/** Runs a sync in which the first request to `path` reaches the request timeout at once. */
export const syncWithTimeout = async (device: Device, path: string) => {
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
    device.interceptRequests(path, (forwardRequest) => {
        const [abortRequest] = setTimeoutSpy.mock.calls.findLast(
            ([, delay]) => delay === REQUEST_TIMEOUT_MS,
        )!;
        abortRequest();
        return forwardRequest();
    });
    await device.attemptSync();
    setTimeoutSpy.mockRestore();
};
