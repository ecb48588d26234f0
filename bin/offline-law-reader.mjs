#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import serveStatic from 'serve-static';

const APP_DIR = fileURLToPath(new URL('../dist', import.meta.url));
const HOST = '127.0.0.1';
const DEFAULT_PORT = '4180';
const NAMES_A_FILE = /^[^?]*\./;
const HELP = `Usage: offline-law-reader [--port PORT]

Serves 离线法条, an offline reader for five Chinese laws, to this computer alone.

  -p, --port PORT  1 to 65535, or 0 for any free port (default: ${DEFAULT_PORT})
  -h, --help       Show this help

Browsers keep favorites and history per address, so keep to one port.`;

function fail(message) {
  console.error(`offline-law-reader: ${message}`);
  process.exit(1);
}

function readOptions() {
  try {
    return parseArgs({
      options: {
        port: { type: 'string', short: 'p', default: DEFAULT_PORT },
        help: { type: 'boolean', short: 'h' },
      },
    }).values;
  } catch (error) {
    return fail(`${error.message}\n\n${HELP}`);
  }
}

function parsePort(text) {
  // A Chinese input method types full-width digits.
  const digits = text.normalize('NFKC').trim();
  if (!/^\d+$/.test(digits) || Number(digits) > 65535) {
    fail(`"${text}" is not a port. Give a whole number from 0 to 65535.`);
  }
  return Number(digits);
}

function serve(port) {
  if (!existsSync(join(APP_DIR, 'index.html'))) {
    fail('The app is not built. Run "npm run build:web" in the project.');
  }
  const files = serveStatic(APP_DIR, { redirect: false, acceptRanges: false });
  const server = createServer((request, response) => {
    const notFound = () => response.writeHead(404).end();
    files(request, response, () => {
      if (NAMES_A_FILE.test(request.url)) return notFound();
      // Any other address is the app's to read.
      request.url = '/';
      files(request, response, notFound);
    });
  });
  server.on('error', ({ code, message }) => {
    const causes = {
      EADDRINUSE: `Port ${port} is already in use.`,
      EACCES: `You are not allowed to use port ${port}.`,
    };
    fail(`${causes[code] ?? message} Choose another with --port.`);
  });
  server.listen(port, HOST, () => {
    console.log(`离线法条: http://${HOST}:${server.address().port}/`);
    console.log('Press Ctrl+C to stop.');
  });
}

const options = readOptions();
if (options.help) console.log(HELP);
else serve(parsePort(options.port));
