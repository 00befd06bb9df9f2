import { vars } from 'nativewind';

const LIGHT_COLORS = {
  background: '#fafbfc',
  foreground: '#0f172a',
  card: '#ffffff',
  raised: '#ffffff',
  border: '#e2e8f0',
  handle: '#cbd5e1',
  scrim: '#0f172a',
  positive: '#16a34a',
  muted: '#f1f5f9',
  'muted-foreground': '#5b6b82',
  primary: '#2563eb',
  'primary-foreground': '#ffffff',
  'primary-text': '#2563eb',
  accent: '#dbeafe',
  'accent-foreground': '#1e3a8a',
  success: '#dcfce7',
  'success-foreground': '#166534',
  converted: '#ede9fe',
  'converted-foreground': '#6d28d9',
  warning: '#fef3c7',
  'warning-foreground': '#92400e',
  destructive: '#fee2e2',
  'destructive-foreground': '#b91c1c',
  inverse: '#0f172a',
  'inverse-foreground': '#f8fafc',
  'inverse-action': '#93c5fd',
};

export type ThemeColors = typeof LIGHT_COLORS;

const DARK_COLORS: ThemeColors = {
  background: '#0f172a',
  foreground: '#f8fafc',
  card: '#1e293b',
  raised: '#475569',
  border: '#334155',
  handle: '#64748b',
  scrim: '#000000',
  positive: '#22c55e',
  muted: '#334155',
  'muted-foreground': '#a8b5c7',
  primary: '#2563eb',
  'primary-foreground': '#ffffff',
  'primary-text': '#93c5fd',
  accent: '#1e3a8a',
  'accent-foreground': '#dbeafe',
  success: '#14532d',
  'success-foreground': '#bbf7d0',
  converted: '#4c1d95',
  'converted-foreground': '#ddd6fe',
  warning: '#78350f',
  'warning-foreground': '#fde68a',
  destructive: '#7f1d1d',
  'destructive-foreground': '#fecaca',
  inverse: '#f1f5f9',
  'inverse-foreground': '#0f172a',
  'inverse-action': '#1d4ed8',
};

export const ILLUSTRATION_COLORS = { paint: '#93c5fd', grip: '#fb923c' };

export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

/** The color of text or an icon, by meaning. */
export const TONES = {
  default: { color: 'foreground', className: 'text-foreground' },
  muted: { color: 'muted-foreground', className: 'text-muted-foreground' },
  primary: { color: 'primary-text', className: 'text-primary-text' },
  onPrimary: { color: 'primary-foreground', className: 'text-primary-foreground' },
  accent: { color: 'accent-foreground', className: 'text-accent-foreground' },
  success: { color: 'success-foreground', className: 'text-success-foreground' },
  converted: { color: 'converted-foreground', className: 'text-converted-foreground' },
  warning: { color: 'warning-foreground', className: 'text-warning-foreground' },
  destructive: { color: 'destructive-foreground', className: 'text-destructive-foreground' },
  inverse: { color: 'inverse-foreground', className: 'text-inverse-foreground' },
  inverseAction: { color: 'inverse-action', className: 'text-inverse-action' },
} satisfies Record<string, { color: keyof ThemeColors; className: string }>;

export type Tone = keyof typeof TONES;

/** The tinted background on which text of the same tone is readable. */
export const FILL_CLASSES = {
  muted: 'bg-muted',
  accent: 'bg-accent',
  success: 'bg-success',
  converted: 'bg-converted',
  warning: 'bg-warning',
  destructive: 'bg-destructive',
} satisfies Partial<Record<Tone, string>>;

export type FillTone = keyof typeof FILL_CLASSES;

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
  variables: ReturnType<typeof vars>;
}

function toRgbChannels(hexColor: string): string {
  return [1, 3, 5].map(index => parseInt(hexColor.slice(index, index + 2), 16)).join(' ');
}

function createTheme(colors: ThemeColors, isDark: boolean): Theme {
  const entries = Object.entries(colors).map(([name, hex]) => [`--${name}`, toRgbChannels(hex)]);
  return { isDark, colors, variables: vars(Object.fromEntries(entries)) };
}

export const LIGHT_THEME = createTheme(LIGHT_COLORS, false);
export const DARK_THEME = createTheme(DARK_COLORS, true);
