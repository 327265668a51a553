import { fileURLToPath } from 'node:url';

import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin, type Rolldown } from 'vite';

const resolvePath = (relativePath: string): string =>
  fileURLToPath(new URL(relativePath, import.meta.url));

const PORT = Number(process.env.PORT ?? 5173);

/** `.web.*` comes first, so that libraries load their own browser files. */
const EXTENSIONS = ['.web', ''].flatMap(prefix =>
  ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'].map(
    extension => prefix + extension,
  ),
);

const ROLLDOWN_OPTIONS: Rolldown.InputOptions = {
  // React Native libraries publish JSX in `.js` files.
  moduleTypes: { '.js': 'jsx' },
  // Skia requires this only to load a Metro asset, which the app never does.
  external: ['react-native/Libraries/Image/AssetRegistry'],
};

const WORKLET_SOURCE_PATTERN =
  /['"]worklet['"]|react-native-(reanimated|worklets|gesture-handler)['"]/;

/** Applies the worklets Babel plugin, as Metro does through babel.config.js. */
function compileWorklets(): Plugin {
  return {
    name: 'compile-worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.[jt]sx?$/, exclude: /\/\.vite\// },
        code: WORKLET_SOURCE_PATTERN,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts')
              ? ['typescript']
              : ['typescript', 'jsx'],
          },
          plugins: [
            ['react-native-worklets/plugin', { disableSourceMaps: true }],
          ],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

export default defineConfig({
  root: resolvePath('.'),
  cacheDir: resolvePath('../../node_modules/.vite'),
  plugins: [compileWorklets()],
  define: {
    global: 'globalThis',
    __DEV__: process.env.NODE_ENV !== 'production',
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [compileWorklets()],
      resolve: { extensions: EXTENSIONS },
      ...ROLLDOWN_OPTIONS,
    },
  },
  build: {
    outDir: resolvePath('../../dist/preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: ROLLDOWN_OPTIONS,
  },
  server: { port: PORT, strictPort: true },
  preview: { port: PORT, strictPort: true },
});
