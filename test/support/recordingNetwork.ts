type RequestHandler = (request: Request) => Promise<Response>;

export interface RecordingNetwork {
    fetch: RequestHandler;
    /** Handlers by route, such as "POST /share". Other requests go to the default handler. */
    handlers: Record<string, RequestHandler | undefined>;
    /** Lists the requests whose route starts with `routePrefix`. */
    listRequests(routePrefix?: string): Request[];
}

const getRoute = (request: Request) => `${request.method} ${new URL(request.url).pathname}`;

export const failRequest: RequestHandler = () => Promise.reject(new TypeError('Network failure'));

export const createJsonResponse = (body: unknown, status = 200) =>
    new Response(JSON.stringify(body), { status, headers: { 'Content-Type': 'application/json' } });

export const refuseRequest =
    (status: number, code: string, message = code): RequestHandler =>
    async () =>
        createJsonResponse({ error: { code, message } }, status);

export const createRecordingNetwork = (defaultHandler = failRequest): RecordingNetwork => {
    const requests: Request[] = [];
    const network: RecordingNetwork = {
        handlers: {},
        fetch(request) {
            requests.push(request);
            return (network.handlers[getRoute(request)] ?? defaultHandler)(request);
        },
        listRequests: (routePrefix = '') =>
            requests.filter((request) => getRoute(request).startsWith(routePrefix)),
    };
    return network;
};
