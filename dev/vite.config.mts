import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

// The libraries ship their browser implementations as .web.* files.
const SOURCE_EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.json'];
const extensions = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
];

/** Runs the Babel plugin that Reanimated needs, on the app and on its libraries. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: /\.[jt]sx?$/, code: /['"]worklet['"]|react-native-reanimated/ },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code;
    },
  },
};

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode !== 'production'), global: 'globalThis' };
  return {
    root: import.meta.dirname,
    // Vite allows one server per cache directory, and the tests may run beside `npm run dev`.
    cacheDir: `../node_modules/.vite/${mode}`,
    define,
    plugins: [workletsPlugin],
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions },
        plugins: [workletsPlugin],
        transform: { define },
      },
    },
    server: { host: '127.0.0.1' },
    preview: { host: '127.0.0.1' },
    build: {
      outDir: '../build/preview',
      emptyOutDir: true,
      chunkSizeWarningLimit: 2000,
      rolldownOptions: {
        input: ['index.html', 'baseline.html'].map(name => `${import.meta.dirname}/${name}`),
      },
    },
  };
});
