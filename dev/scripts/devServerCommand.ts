/** The shell command that starts the server's dev entry from the repository root. */
export const getDevServerCommand = (host: string, port: number): string =>
    `PYTHONPATH=server exec server/.venv/bin/python -m dev.server --host ${host} --port ${port}`;
