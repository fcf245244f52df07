import { DARK_THEME, LIGHT_THEME, TINTS } from './theme';

const TEXT_PAIRS = [
  ['text', 'background'],
  ['text', 'surface'],
  ['text', 'border'],
  ['text', 'primarySoft'],
  ['text', 'accentSoft'],
  ['textMuted', 'background'],
  ['textMuted', 'surface'],
  ['textMuted', 'border'],
  ['textMuted', 'primarySoft'],
  ['primary', 'background'],
  ['primary', 'surface'],
  ['primary', 'primarySoft'],
  ['onPrimary', 'primary'],
  ['onPrimarySoft', 'primarySoft'],
  ['onAccentSoft', 'accentSoft'],
  ['onAccentSoft', 'surface'],
  ['danger', 'background'],
  ['danger', 'surface'],
  ['danger', 'dangerSoft'],
  ['onDanger', 'danger'],
  ['onHeader', 'headerStart'],
  ['onHeader', 'headerEnd'],
  ['onHeaderSelection', 'headerSelection'],
];

// A photo or the scrolling content can put any color behind these.
const TRANSLUCENT_TEXT_PAIRS = [
  ['onPhotoScrim', 'photoScrim'],
  ['text', 'translucentSurface'],
  ['textMuted', 'translucentSurface'],
  ['primary', 'translucentSurface'],
];

const parseHexColor = (hexColor) => hexColor.match(/\w\w/g).map((hex) => parseInt(hex, 16));

/** Returns the hex color of `rgbaColor` drawn over `backdropHexColor`. */
function blendColors(rgbaColor, backdropHexColor) {
  const channels = rgbaColor.match(/[\d.]+/g).map(Number);
  const alpha = channels[3];
  const hexChannels = parseHexColor(backdropHexColor)
    .map((backdrop, index) => Math.round(channels[index] * alpha + backdrop * (1 - alpha)))
    .map((channel) => channel.toString(16).padStart(2, '0'));
  return `#${hexChannels.join('')}`;
}

// The formulas of WCAG 2.2.
function getLuminance(hexColor) {
  const [red, green, blue] = parseHexColor(hexColor).map((byte) => {
    const channel = byte / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme', (_, { colors }) => {
  it.each(TEXT_PAIRS)('gives %s on %s a contrast of at least 4.5', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  describe.each(['#000000', '#FFFFFF'])('over %s', (backdrop) => {
    it.each(TRANSLUCENT_TEXT_PAIRS)(
      'gives %s on %s a contrast of at least 4.5',
      (foreground, background) => {
        const blendedColor = blendColors(colors[background], backdrop);
        expect(getContrast(colors[foreground], blendedColor)).toBeGreaterThanOrEqual(4.5);
      },
    );
  });

  describe.each(['headerStart', 'headerEnd'])('over %s', (backdrop) => {
    it('gives text on headerTile a contrast of at least 4.5', () => {
      const blendedColor = blendColors(colors.headerTile, colors[backdrop]);
      expect(getContrast(colors.onHeader, blendedColor)).toBeGreaterThanOrEqual(4.5);
    });

    it('gives an icon on headerControl a contrast of at least 3', () => {
      const blendedColor = blendColors(colors.headerControl, colors[backdrop]);
      expect(getContrast(colors.onHeader, blendedColor)).toBeGreaterThanOrEqual(3);
    });
  });

  it.each(Object.values(TINTS))('gives onTint on %s a contrast of at least 4.5', (tint) => {
    expect(getContrast(colors.onTint, tint)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['background', 'surface'])(
    'gives inputBorder on %s a contrast of at least 3',
    (background) => {
      expect(getContrast(colors.inputBorder, colors[background])).toBeGreaterThanOrEqual(3);
    },
  );
});

it('defines the same color tokens in both themes', () => {
  expect(Object.keys(DARK_THEME.colors)).toEqual(Object.keys(LIGHT_THEME.colors));
});
