import { DARK_THEME, LIGHT_THEME, type ThemeColors } from '../theme';

const TEXT_PAIRS: [keyof ThemeColors, keyof ThemeColors][] = [
  ['foreground', 'background'],
  ['foreground', 'card'],
  ['foreground', 'raised'],
  ['muted-foreground', 'background'],
  ['muted-foreground', 'card'],
  ['muted-foreground', 'muted'],
  ['primary-text', 'background'],
  ['primary-text', 'card'],
  ['primary-foreground', 'primary'],
  ['accent-foreground', 'accent'],
  ['success-foreground', 'success'],
  ['converted-foreground', 'converted'],
  ['warning-foreground', 'warning'],
  ['destructive-foreground', 'destructive'],
  ['destructive-foreground', 'background'],
  ['destructive-foreground', 'card'],
  ['inverse-foreground', 'inverse'],
  ['inverse-action', 'inverse'],
];

function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_THEME.colors],
  ['dark', DARK_THEME.colors],
])('%s theme', (_name, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast ratio of at least 4.5', (text, fill) => {
    expect(getContrastRatio(colors[text], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });
});
