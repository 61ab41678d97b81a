import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

// Libraries ship their browser halves as .web.js. The app has none of its own.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** Reanimated needs its Babel plugin in the browser as much as on a phone. */
const worklets = (): Plugin => ({
  name: 'worklets',
  transform: {
    filter: {
      id: {
        include: /\.[jt]sx?$/,
        exclude: [
          /node_modules\/(?!react-native-gesture-handler)/,
          /\.cache\/vite/,
        ],
      },
      code: /worklet|react-native-(reanimated|gesture-handler)/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result!.code!, map: result!.map };
    },
  },
});

export default defineConfig(({ mode }) => ({
  root: 'dev',
  cacheDir: '../.cache/vite',
  plugins: [react(), worklets()],
  define: { global: 'globalThis', __DEV__: String(mode !== 'production') },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, plugins: [worklets()] },
  },
  server: { host: '127.0.0.1' },
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
  },
}));
