import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

const SOURCE_EXTENSIONS = ['.mjs', '.js', '.ts', '.jsx', '.tsx'];
// The `.web.*` extensions let libraries resolve their own web builds.
const extensions = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];

const define = {
  global: 'globalThis',
  __DEV__: 'true',
  'process.env.JEST_WORKER_ID': 'undefined',
};

const workletsPlugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: { include: /\.[jt]sx?$/, exclude: /\.vite\/deps/ },
      code: /['"]worklet['"]|react-native-(reanimated|gesture-handler)/,
    },
    async handler(code: string, filename: string) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        babelrc: false,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return result?.code;
    },
  },
};

const chatBackendUrl = process.env.CHAT_BACKEND_URL;

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [workletsPlugin],
  define: {
    ...define,
    'import.meta.env.HAS_CHAT_BACKEND': Boolean(chatBackendUrl),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [workletsPlugin],
      resolve: { extensions },
      transform: { define },
      moduleTypes: { '.js': 'jsx', '.ttf': 'dataurl' },
      shimMissingExports: true,
    },
  },
  // The backend sends no CORS headers, because a phone needs none.
  server: {
    proxy: chatBackendUrl
      ? { '^/chat$': { target: chatBackendUrl, changeOrigin: true } }
      : {},
  },
});
