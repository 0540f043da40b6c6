/** Serves the output of `npm run build:preview` on loopback. Usage: servePreview.ts PORT */
import { createServer } from 'node:http';
import sirv from 'sirv';

createServer(sirv('build/preview', { single: true, etag: true })).listen(
    Number(process.argv[2]),
    '127.0.0.1',
);
