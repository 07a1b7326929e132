import { darkTheme, lightTheme, type Theme, type Tone } from './themes';

const MIN_TEXT_CONTRAST = 4.5;

/** The relative luminance of a "#RRGGBB" colour, as WCAG 2 defines it. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrast(pair: string[]): number {
  const luminances = pair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs({ colors, tints, accents }: Theme): string[][] {
  const tonePairs = (Object.keys(tints) as Tone[]).flatMap((tone) => [
    [colors[tone], tints[tone]],
    [colors[tone], colors.card],
    [colors[tone], colors.background],
    [colors.text, tints[tone]],
    [colors.textSecondary, tints[tone]],
    [colors.onPrimary, colors[tone]],
    [accents[tone], colors.header],
  ]);
  return [
    ...tonePairs,
    [colors.textSecondary, colors.track],
    [colors.onHeaderSecondary, colors.header],
    [colors.onHeader, colors.toast],
  ];
}

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('all text in the %s theme has enough contrast', (_name, theme) => {
  expect(listTextPairs(theme).filter((pair) => getContrast(pair) < MIN_TEXT_CONTRAST)).toEqual([]);
});
