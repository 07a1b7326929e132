import { parseArgs } from 'node:util';

const STATES = ['filled', 'empty', 'loading', 'error', 'offline'] as const;

export type ScreenState = (typeof STATES)[number];

/** Parses a comma-separated list of `choices`. An absent option selects them all. */
function parseChoices<Choice extends string>(
  name: string,
  choices: readonly Choice[],
  text?: string,
): Choice[] {
  return (text?.split(',') ?? choices).map((value) => {
    const choice = choices.find((candidate) => candidate === value);
    if (!choice) throw new Error(`--${name} must be among ${choices.join(', ')}, but has "${value}"`);
    return choice;
  });
}

function parsePositiveNumber(name: string, text: string): number {
  const value = Number(text);
  if (!(value > 0)) throw new Error(`--${name} must be a positive number, but is "${text}"`);
  return value;
}

export function parseScreenshotOptions() {
  const { values } = parseArgs({
    options: {
      route: { type: 'string', default: '' },
      state: { type: 'string' },
      language: { type: 'string' },
      scheme: { type: 'string' },
      width: { type: 'string', default: '320,390,1280' },
      height: { type: 'string', default: '844' },
      'text-scale': { type: 'string', default: '1' },
      'pixel-ratio': { type: 'string', default: '1' },
    },
  });
  return {
    routePattern: new RegExp(values.route),
    states: parseChoices('state', STATES, values.state),
    languages: parseChoices('language', ['en', 'hi'], values.language),
    colorSchemes: parseChoices('scheme', ['light', 'dark'], values.scheme),
    widths: values.width.split(',').map((text) => parsePositiveNumber('width', text)),
    height: parsePositiveNumber('height', values.height),
    textScale: parsePositiveNumber('text-scale', values['text-scale']),
    pixelRatio: parsePositiveNumber('pixel-ratio', values['pixel-ratio']),
  };
}
