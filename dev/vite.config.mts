import path from 'node:path';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';
import { PORTS } from './ports.ts';
import { createPdfPlugin } from './preview/vite/createPdfPlugin.ts';
import { createWorkletsPlugin } from './preview/vite/createWorkletsPlugin.ts';

const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '..');

const listenOptions = {
  host: '127.0.0.1',
  port: PORTS.preview,
  strictPort: true,
  proxy: {
    '/api/': {
      target: `http://127.0.0.1:${PORTS.api}`,
      rewrite: (requestPath: string) => requestPath.replace(/^\/api/, ''),
    },
  },
};

// The cache and the build are per port, so that several previews can run at once.
export default defineConfig({
  root: import.meta.dirname,
  cacheDir: path.join(REPOSITORY_ROOT, `node_modules/.vite/${PORTS.preview}`),
  clearScreen: false,
  plugins: [createWorkletsPlugin(), rnw({ jsxImportSource: 'nativewind' }), createPdfPlugin()],
  define: { __INBOX_URL__: JSON.stringify(`http://127.0.0.1:${PORTS.inbox}`) },
  css: { postcss: { plugins: [tailwindcss(path.join(REPOSITORY_ROOT, 'tailwind.config.js'))] } },
  optimizeDeps: {
    // The JSX transform adds these imports, so the dependency scan does not find them.
    include: ['nativewind/jsx-runtime', 'nativewind/jsx-dev-runtime', 'react-native-svg'],
    // Imported one module at a time: each new import would otherwise rebuild all dependencies.
    exclude: ['lucide-react-native', 'date-fns'],
    rolldownOptions: { plugins: [createWorkletsPlugin()] },
  },
  server: { ...listenOptions, hmr: process.env.BRUSHBOOK_PREVIEW_HMR !== '0' },
  preview: listenOptions,
  build: {
    outDir: path.join(REPOSITORY_ROOT, `build/preview/${PORTS.preview}`),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
  },
});
