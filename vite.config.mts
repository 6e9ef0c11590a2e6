/** The browser preview. Phone bundles are built by Metro. */
import path from 'node:path';
import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
const extensions = [...EXTENSIONS.map(name => `.web${name}`), ...EXTENSIONS];

/** Reanimated reads the closure that this Babel plugin attaches to each worklet. */
const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre' as const,
  transform: {
    filter: {
      id: { include: /\.[jt]sx?($|\?)/, exclude: /\/\.vite\// },
      code: /react-native-reanimated|['"]worklet['"]/,
    },
    async handler(code: string, id: string) {
      const filename = id.replace(/\?.*/, '');
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: ['react-native-worklets/plugin'],
        retainLines: true,
      });
      return { code: result?.code ?? code, map: null };
    },
  },
};

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
    'process.env': '{}',
  };
  return {
    root: 'dev',
    cacheDir: `../node_modules/.vite/${process.env.REDIS_KEY_PREFIX ?? 'preview'}`,
    clearScreen: false,
    define,
    plugins: [workletsPlugin],
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    build: {
      emptyOutDir: true,
      minify: mode === 'production',
      reportCompressedSize: false,
      // The app is one bundle, as it is on a phone.
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        input: ['index.html', 'app.html'].map(name =>
          path.join(import.meta.dirname, 'dev', name),
        ),
        checks: { moduleLevelDirective: false, bundlerTimings: false },
        moduleTypes: { '.js': 'jsx' },
        // dev/device/airplaneMode.ts must run before the modules that it affects.
        output: { strictExecutionOrder: true },
      },
    },
    optimizeDeps: {
      // A dependency that is discovered after the start reloads the page, so scan on every start.
      force: true,
      exclude: ['lucide-react-native'],
      include: ['react-native-svg'],
      rolldownOptions: {
        moduleTypes: { '.js': 'jsx' },
        plugins: [workletsPlugin],
        resolve: { extensions },
        transform: { define },
      },
    },
  };
});
