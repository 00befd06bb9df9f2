// The values of these variables are in src/shared/ui/theme.ts.
const COLOR_NAMES = [
  'background',
  'foreground',
  'card',
  'raised',
  'border',
  'handle',
  'scrim',
  'positive',
  'muted',
  'muted-foreground',
  'primary',
  'primary-foreground',
  'primary-text',
  'accent',
  'accent-foreground',
  'success',
  'success-foreground',
  'converted',
  'converted-foreground',
  'warning',
  'warning-foreground',
  'destructive',
  'destructive-foreground',
  'inverse',
  'inverse-foreground',
  'inverse-action',
];

/** @type {import('tailwindcss').Config} */
module.exports = {
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  content: { relative: true, files: ['./src/**/*.{ts,tsx}', './dev/**/*.tsx'] },
  // Each weight of Inter is its own font family, so `font-bold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    extend: {
      colors: Object.fromEntries(
        COLOR_NAMES.map(name => [name, `rgb(var(--${name}) / <alpha-value>)`]),
      ),
      fontFamily: {
        regular: ['Inter-Regular'],
        medium: ['Inter-Medium'],
        semibold: ['Inter-SemiBold'],
        bold: ['Inter-Bold'],
      },
    },
  },
};
