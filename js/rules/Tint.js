import {familyTints} from '../tables/ColorFamilies';

// A drawn lens's colors. The name nudges its family's shade, so that two hazels differ.
export function tintOf({colorFamily, colorName}) {
  const seed = [...colorName.toLowerCase()].reduce((hash, letter) => (hash * 131 + letter.codePointAt(0)) % 99991, 0);
  const nudge = (steps, reach) => (colorName ? ((seed % steps) / (steps - 1) - 0.5) * 2 * reach : 0);
  const shade = ([hue, saturation, lightness], brightness = 1) => {
    const parts = [hue + nudge(17, 9), saturation * (1 + nudge(13, 0.2)), (lightness + nudge(11, 6)) * brightness];
    const [h, s, l] = parts.map(Math.round);
    return `hsl(${h}, ${s}%, ${l}%)`;
  };
  const {body, glow} = familyTints[colorFamily ?? 'other'];
  return {body: shade(body), glow: shade(glow), rim: shade(body, 0.42)};
}
