import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import sirv from 'sirv';

/** A static host that serves a build under a path, and nothing outside it. */
export async function hostSite(dir: string, basePath: string) {
  const files = sirv(dir, { single: true, dev: true });
  const failing: string[] = [];
  const server = createServer((request, response) => {
    if (!request.url!.startsWith(basePath))
      return response.writeHead(404).end();
    if (failing.some(name => request.url!.includes(name)))
      return response.writeHead(503).end();
    request.url = request.url!.slice(basePath.length - 1);
    files(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    url: `http://127.0.0.1:${port}${basePath}`,

    /** A request whose address holds one of these fails. */
    failing,

    stop() {
      server.close();
      server.closeAllConnections();
    },

    /** Changes the build as a release would: every asset has a new name, and the old names are gone. */
    releaseNextVersion() {
      const assets = readdirSync(join(dir, 'assets'));
      const rewrite = (path: string, edit: (text: string) => string) =>
        writeFileSync(
          join(dir, path),
          edit(readFileSync(join(dir, path), 'utf8')),
        );
      const revision = () =>
        createHash('md5')
          .update(readFileSync(join(dir, 'index.html')))
          .digest('hex');

      const oldRevision = revision();
      const code = assets.filter(name => /\.(js|css)$/.test(name));
      for (const path of [
        'index.html',
        'sw.js',
        ...code.map(name => `assets/${name}`),
      ]) {
        rewrite(path, text =>
          assets.reduce(
            (edited, name) => edited.replaceAll(name, `next-${name}`),
            text,
          ),
        );
      }
      rewrite('sw.js', text => text.replace(oldRevision, revision()));
      for (const name of assets) {
        renameSync(
          join(dir, 'assets', name),
          join(dir, 'assets', `next-${name}`),
        );
      }
    },
  };
}
