// Hue, saturation and lightness of each family's drawn lens: its body, and the glow around the pupil.
export const familyTints = {
  brown: {body: [24, 46, 31], glow: [30, 62, 50]},
  hazel: {body: [52, 36, 40], glow: [38, 68, 54]},
  grey: {body: [210, 10, 60], glow: [42, 26, 72]},
  blue: {body: [208, 52, 52], glow: [200, 66, 80]},
  green: {body: [142, 34, 43], glow: [62, 42, 56]},
  violet: {body: [268, 35, 55], glow: [305, 42, 76]},
  black: {body: [220, 10, 17], glow: [26, 16, 34]},
  other: {body: [350, 17, 62], glow: [28, 52, 80]},
};

export const colorFamilies = Object.keys(familyTints);
