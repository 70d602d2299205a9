import path from 'node:path';
import react from '@vitejs/plugin-react';
import {createLogger} from 'vite';

const PREVIEW_DIRECTORY = path.resolve('dev/preview');

// The `.web` extensions select libraries' own browser files; the app has none.
const EXTENSIONS = ['.mjs', '.js', '.ts', '.jsx', '.tsx']
  .flatMap(extension => [`.web${extension}`, extension])
  .concat('.json');

// Some React Native libraries publish JSX in `.js` files.
const MODULE_TYPES = {'.js': 'jsx'};

// Closing or reloading a phone resets its proxied socket, which is no fault.
function createErrorLogger() {
  const logger = createLogger('error', {allowClearScreen: false});
  const logError = logger.error;
  logger.error = (message, options) => {
    if (!message.includes('ws proxy')) {
      logError(message, options);
    }
  };
  return logger;
}

function createInboxPlugin(inbox) {
  function addInboxRoute({middlewares}) {
    middlewares.use('/inbox', (_request, response) => {
      response.setHeader('Content-Type', 'application/json');
      response.end(JSON.stringify(inbox.messages));
    });
  }
  return {
    name: 'inbox',
    configureServer: addInboxRoute,
    configurePreviewServer: addInboxRoute,
  };
}

/**
 * A server on `port` proxies `/api` to `apiUrl`, so the API needs no CORS, and
 * lists the messages of `inbox` at `/inbox`. A build takes no options.
 */
export function createViteConfig({apiUrl, inbox, port} = {}) {
  const serverOptions = {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: {
      '/api/': {
        target: apiUrl,
        ws: true,
        rewrite: url => url.slice('/api'.length),
      },
    },
  };

  return {
    configFile: false,
    root: PREVIEW_DIRECTORY,
    logLevel: 'error',
    customLogger: createErrorLogger(),
    plugins: [react(), createInboxPlugin(inbox)],
    define: {
      global: 'globalThis',
      __DEV__: process.env.NODE_ENV !== 'production',
    },
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        resolve: {extensions: EXTENSIONS},
      },
    },
    build: {
      outDir: path.resolve('build/preview'),
      emptyOutDir: true,
      // Keeps the stack traces of failed tests readable.
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: {
        input: ['index.html', 'phone.html'].map(fileName =>
          path.join(PREVIEW_DIRECTORY, fileName),
        ),
        moduleTypes: MODULE_TYPES,
      },
    },
    server: serverOptions,
    preview: serverOptions,
  };
}
