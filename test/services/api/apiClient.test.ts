import { createApiClient, REQUEST_TIMEOUT_MS } from '../../../src/services/api/apiClient';

const sendRequest = (fetch, onTokenRejected?) =>
    createApiClient({ apiUrl: 'https://api.example', fetch, onTokenRejected }).send(
        { token: 'secret' },
        (client, init) => client.GET('/health', init),
    );

const buildRefusal = (status: number, headers = {}) =>
    Response.json({ error: { code: 'refused', message: 'No.' } }, { status, headers });

const buildHtmlResponse = (status: number) =>
    new Response('<h1>Hotel Wi-Fi</h1>', { status, headers: { 'Content-Type': 'text/html' } });

afterEach(() => jest.useRealTimers());

it('sends the token as a bearer credential', async () => {
    const data = await sendRequest(async (request) =>
        Response.json(request.headers.get('Authorization')),
    );

    expect(data).toBe('Bearer secret');
});

it('times out after 10 seconds', async () => {
    jest.useFakeTimers();
    const request = sendRequest(
        ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );

    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

    await expect(request).rejects.toMatchObject({ kind: 'timeout' });
});

it('aborts a request whose signal was aborted before the call', async () => {
    const fetch = async ({ signal }) => {
        signal.throwIfAborted();
        return Response.json({});
    };

    const request = createApiClient({ apiUrl: 'https://api.example', fetch }).send(
        { signal: AbortSignal.abort() },
        (client, init) => client.GET('/health', init),
    );

    await expect(request).rejects.toMatchObject({ kind: 'unreachable' });
});

it('treats HTML with status 200 as unreachable', async () => {
    await expect(sendRequest(async () => buildHtmlResponse(200))).rejects.toMatchObject({
        kind: 'unreachable',
    });
});

it('reports the Retry-After of a 429', async () => {
    await expect(
        sendRequest(async () => buildRefusal(429, { 'Retry-After': '7' })),
    ).rejects.toMatchObject({ refusal: { retryAfterSeconds: 7 } });
});

it('reports the token that the API rejected', async () => {
    const onTokenRejected = jest.fn();

    await expect(sendRequest(async () => buildRefusal(401), onTokenRejected)).rejects.toThrow();

    expect(onTokenRejected).toHaveBeenCalledWith('secret');
});

it('keeps the token when a proxy answers 401', async () => {
    const onTokenRejected = jest.fn();

    await expect(
        sendRequest(async () => buildHtmlResponse(401), onTokenRejected),
    ).rejects.toThrow();

    expect(onTokenRejected).not.toHaveBeenCalled();
});
