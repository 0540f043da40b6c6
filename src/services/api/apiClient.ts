import createClient, { type Client } from 'openapi-fetch';

import type { components, paths } from '../../types/api.generated';
import type { Services } from '../../types/services';
import { ApiError } from '../../utils/errors';

export const REQUEST_TIMEOUT_MS = 10_000;

export interface RequestOptions {
    token?: string | null;
    deviceToken?: string | null;
    signal?: AbortSignal;
}

/** The options that an operation passes on to its openapi-fetch call. */
export interface OperationInit {
    headers: Record<string, string>;
    signal: AbortSignal;
}

interface OperationResult<Data> {
    data?: Data;
    error?: unknown;
    response: Response;
}

export type Operation<Data> = (
    client: Client<paths>,
    init: OperationInit,
) => Promise<OperationResult<Data>>;

export interface ApiClient {
    /** Runs `operation` with credentials and a timeout. Rejects with an `ApiError`. */
    send<Data>(options: RequestOptions, operation: Operation<Data>): Promise<Data>;
}

interface ApiClientOptions extends Pick<Services, 'apiUrl' | 'fetch'> {
    /** Called when the server answers 401 to a request that carried `token`. */
    onTokenRejected?: (token: string) => void;
}

const isErrorResponse = (body: unknown): body is components['schemas']['ErrorResponse'] =>
    typeof (body as Partial<components['schemas']['ErrorResponse']> | null)?.error?.code ===
    'string';

/** The API never answers in HTML or with an untyped 200. A captive portal or proxy does. */
const isInterceptedResponse = ({ headers, status }: Response): boolean => {
    const contentType = headers.get('Content-Type');
    return status === 200 && (contentType === null || contentType.startsWith('text/'));
};

const unwrapResult = <Data>({ data, error, response }: OperationResult<Data>): Data => {
    if (response.ok && !isInterceptedResponse(response)) {
        return data as Data;
    }
    if (!isErrorResponse(error)) {
        throw new ApiError(
            'unreachable',
            `Response with status ${response.status} is not from the API`,
        );
    }
    throw new ApiError('refused', error.error.message, {
        status: response.status,
        code: error.error.code,
        fields: error.error.fields ?? undefined,
        retryAfterSeconds: Number(response.headers.get('Retry-After')) || undefined,
    });
};

const buildHeaders = ({ token, deviceToken }: RequestOptions): Record<string, string> => ({
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(deviceToken && { 'X-Device-Token': deviceToken }),
});

export const createApiClient = ({
    apiUrl,
    fetch,
    onTokenRejected,
}: ApiClientOptions): ApiClient => {
    const client = createClient<paths>({ baseUrl: apiUrl, fetch, credentials: 'omit' });

    const runOperation = async <Data>(
        options: RequestOptions,
        operation: Operation<Data>,
    ): Promise<OperationResult<Data>> => {
        const controller = new AbortController();
        const abortRequest = (): void => controller.abort();
        const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
        options.signal?.addEventListener('abort', abortRequest);
        if (options.signal?.aborted) {
            abortRequest();
        }
        try {
            return await operation(client, {
                headers: buildHeaders(options),
                signal: controller.signal,
            });
        } catch (cause) {
            const hasTimedOut = controller.signal.aborted && !options.signal?.aborted;
            throw hasTimedOut
                ? new ApiError('timeout', `No response within ${REQUEST_TIMEOUT_MS} ms`)
                : new ApiError('unreachable', `Request failed: ${String(cause)}`);
        } finally {
            clearTimeout(timer);
            options.signal?.removeEventListener('abort', abortRequest);
        }
    };

    return {
        async send(options, operation) {
            const result = await runOperation(options, operation);
            if (options.token && result.response.status === 401 && isErrorResponse(result.error)) {
                onTokenRejected?.(options.token);
            }
            return unwrapResult(result);
        },
    };
};
