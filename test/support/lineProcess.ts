import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const MAX_LOG_LENGTH = 4_000;

export const PYTHON_COMMAND = 'PYTHONPATH=server:. exec server/.venv/bin/python';

/** Runs the shell `command` and exchanges lines with it through standard input and output. */
export const startLineProcess = (command: string, environment: Record<string, string> = {}) => {
    const child = spawn(command, { shell: true, env: { ...process.env, ...environment } });
    const lines = createInterface(child.stdout)[Symbol.asyncIterator]();
    const exit = once(child, 'close');
    let errorLog = '';
    child.stderr.on('data', (chunk) => {
        errorLog = `${errorLog}${chunk}`.slice(-MAX_LOG_LENGTH);
    });

    const readLine = async (): Promise<string> => {
        const { value, done } = await lines.next();
        if (done) {
            const [exitCode] = await exit;
            throw new Error(`"${command}" exited with code ${exitCode}: ${errorLog}`);
        }
        return value;
    };

    return {
        readLine,
        exchangeLine(line: string) {
            child.stdin.write(`${line}\n`);
            return readLine();
        },
        async closeInput() {
            child.stdin.end();
            await exit;
        },
        async sendSignal(signal?: NodeJS.Signals) {
            child.kill(signal);
            await exit;
        },
    };
};
