import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/** Runs Reanimated's Babel plugin, which records the dependencies of each animated style. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'brushbook:worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.[jt]sx?$/, exclude: /node_modules\/\.vite\// },
        code: /react-native-reanimated|['"]worklet['"]/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          compact: false,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
          },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
          retainLines: true,
        });
        return result?.code ? { code: result.code, map: null } : null;
      },
    },
  };
}
