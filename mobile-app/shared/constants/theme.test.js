import { themes } from './theme';

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [darker, lighter] = [first, second].map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const below = (least, pairs) => pairs.filter(([ink, ground]) => contrast(ink, ground) < least);

describe.each(Object.entries(themes))('the %s theme', (_name, { colors, tints }) => {
  const grounds = [colors.background, colors.surface, colors.raised];

  test('keeps all text at a contrast of 4.5', () => {
    const pairs = Object.entries(tints).flatMap(([tone, tint]) => [
      ...[...grounds, tint].map((ground) => [colors[tone], ground]),
      [colors.text, tint],
      [colors.secondary, tint],
    ]);
    pairs.push([colors.onPrimary, colors.primary], [colors.onCardSecondary, colors.cardFrom]);
    expect(below(4.5, pairs)).toEqual([]);
  });

  test("keeps an input's border at a contrast of 3", () => {
    expect(
      below(
        3,
        grounds.map((ground) => [colors.inputBorder, ground]),
      ),
    ).toEqual([]);
  });
});
