import { createReadStream, existsSync } from 'node:fs';
import { basename, join } from 'node:path';

import { transformAsync } from '@babel/core';
import type { Plugin, PreviewServer, ViteDevServer } from 'vite';

/** Without this transform, Reanimated's hooks track no dependencies and animations freeze. */
export function transformWorklets(): Plugin {
  return {
    name: 'transform-worklets',
    enforce: 'pre',
    transform: {
      filter: { id: /\.[jt]sx?$/, code: /from ['"]react-native-reanimated['"]/ },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          retainLines: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
          },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return { code: result?.code ?? code, map: null };
      },
    },
  };
}

/** Serves the optional GeoJSON files of `directory` and its basemap/ at /basemap/. */
export function serveBasemap(directory: string): Plugin {
  const addMiddleware = (server: ViteDevServer | PreviewServer) => {
    server.middlewares.use('/basemap', (request, response) => {
      const name = basename(request.url ?? '');
      const path = [join(directory, 'basemap', name), join(directory, name)].find(existsSync);
      if (!path?.endsWith('.geojson')) {
        response.writeHead(404).end();
        return;
      }
      response.writeHead(200, {
        'Content-Type': 'application/geo+json',
        'Cache-Control': 'max-age=3600',
      });
      createReadStream(path).pipe(response);
    });
  };
  return {
    name: 'serve-basemap',
    configureServer: addMiddleware,
    configurePreviewServer: addMiddleware,
  };
}
