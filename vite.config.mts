import { constants } from 'node:zlib';
import tailwindcss from 'tailwindcss';
import { defineConfig, type Plugin } from 'vite';
import { compression, defineAlgorithm } from 'vite-plugin-compression2';
import { VitePWA } from 'vite-plugin-pwa';
import { rnw } from 'vite-plugin-rnw';

const sqlAsText: Plugin = {
  name: 'sql-as-text',
  transform: (sql, id) => (id.endsWith('.sql') ? { code: `export default ${JSON.stringify(sql)};`, map: null } : null),
};

/** After `rnw`, which makes it `window`, and a worker has none. */
const globalEverywhere: Plugin = { name: 'global-everywhere', config: () => ({ define: { global: 'globalThis' } }) };

/**
 * The app is one classic script. Chromium compiles such a script whole when the service worker stores it, and keeps
 * the result. A module it compiles again at a start, which takes longer than running it. Plain ASCII decodes fastest.
 */
const classicScript: Plugin = {
  name: 'classic-script',
  apply: 'build',
  config: () => ({
    build: {
      cssCodeSplit: false,
      modulePreload: false,
      rolldownOptions: {
        output: { format: 'iife', strict: true, minify: { codegen: { asciiOnly: true } } },
        transform: { define: { 'import.meta.url': 'location.href', 'import.meta.resolve': 'undefined' } },
      },
    },
  }),
  transformIndexHtml: html => html.replace('<script type="module" crossorigin', '<script defer'),
};

const rolldownOptions = { checks: { bundlerTimings: false } };

export default defineConfig({
  root: 'web',
  base: '/app/',
  plugins: [
    rnw({ jsxImportSource: 'nativewind', babel: { plugins: ['react-native-worklets/plugin'] } }),
    globalEverywhere,
    sqlAsText,
    classicScript,
    VitePWA({
      // web/offlineCopy.ts registers the service worker, and decides when a new one takes over.
      injectRegister: false,
      workbox: {
        globPatterns: ['**/*.{html,js,mjs,css,wasm,woff2,ttf,svg,png}'],
        // Parts of the SQLite package that are bundled but never started.
        globIgnores: ['**/sqlite3-worker1-*', '**/sqlite3-opfs-async-proxy-*'],
        maximumFileSizeToCacheInBytes: 8_000_000,
        clientsClaim: true,
        inlineWorkboxRuntime: true,
      },
      manifest: {
        name: 'Bore Log Field',
        short_name: 'Bore Log',
        theme_color: '#2563eb',
        background_color: '#f4f6f9',
        icons: [192, 512].map(size => ({ src: `icon-${size}.png`, sizes: `${size}x${size}`, type: 'image/png' })),
      },
    }),
    compression({
      include: /\.(js|mjs|css|wasm|ttf)$/,
      algorithms: ['gzip', defineAlgorithm('brotliCompress', { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } })],
    }),
  ],
  css: { postcss: { plugins: [tailwindcss()] } },
  worker: { format: 'es', rolldownOptions },
  // Gesture Handler reaches into a .tsx file of Reanimated's, which must be prebundled with the rest.
  optimizeDeps: { exclude: ['@evolu/sqlite-wasm'], extensions: ['.tsx'] },
  build: {
    // The gesture handler loads these if it can. No screen uses them, and they would be a third of the app's code.
    rolldownOptions: { ...rolldownOptions, external: /^react-native-(reanimated|worklets)(\/|$)/ },
    outDir: '../dist/web',
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 3000,
  },
  server: {
    host: '127.0.0.1',
    // Everything outside /app/ belongs to the server that `npm start` or `npm run demo` runs.
    proxy: { '^/(?!app(/|$)|$)': `http://127.0.0.1:${process.env.PORT ?? 8080}` },
  },
});
