import type {ClientRequest} from 'node:http';

import {transformAsync} from '@babel/core';
import {defineConfig} from 'vite';
import type {Plugin} from 'vite';
import {rnw} from 'vite-plugin-rnw';

const SERVER_PATHS =
  '^/(w|me|workspaces|invitations|oauth|\\.well-known|healthz|readyz)(/|\\?|$)';

const ANIMATION_PACKAGES = /react-native-(reanimated|worklets|gesture-handler)/;

/**
 * Babel is the slowest build step. In a browser, only code that calls the animation
 * packages needs it, to list the shared values that each worklet depends on.
 */
function createWorkletsPlugin(include: RegExp): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: {include, exclude: ANIMATION_PACKAGES},
        code: ANIMATION_PACKAGES,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          retainLines: true,
          parserOpts: {plugins: ['jsx']},
          plugins: [
            [
              'react-native-worklets/plugin',
              {omitNativeOnlyData: true, disableSourceMaps: true},
            ],
          ],
        });
        return {code: result?.code ?? code, map: null};
      },
    },
  };
}

/** A browser WebSocket cannot send headers, so the stand-in sends its token in the query. */
function moveTokenToHeader(request: ClientRequest): void {
  const query = new URLSearchParams(request.path.split('?')[1]);
  request.setHeader('Authorization', `Bearer ${query.get('accessToken')}`);
}

export default defineConfig({
  plugins: [rnw(), createWorkletsPlugin(/\.[jt]sx?$/)],
  // The dev server bundles libraries in a step of its own.
  optimizeDeps: {rolldownOptions: {plugins: [createWorkletsPlugin(/\.js$/)]}},
  clearScreen: false,
  build: {minify: false, reportCompressedSize: false},
  server: {
    host: '127.0.0.1',
    strictPort: true,
    proxy: {
      [SERVER_PATHS]: {
        target: `http://127.0.0.1:${process.env.SERVER_PORT ?? 8080}`,
        ws: true,
        configure: proxy => proxy.on('proxyReqWs', moveTokenToHeader),
        // A page load is a link into the app, even where its path is also an API route.
        bypass: request =>
          request.headers.accept?.includes('text/html') ? '/' : undefined,
      },
    },
  },
});
