// A crop is {left, top, right, bottom}, each a share of the picture from 0 to 1.
export const wholePicture = {left: 0, top: 0, right: 1, bottom: 1};

const smallest = 0.1;

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

// Moves the corner between two edges, keeping it inside the picture and short of the opposite corner.
export function moveCorner(crop, [across, down], dx, dy) {
  const ranges = {
    left: [0, crop.right - smallest],
    right: [crop.left + smallest, 1],
    top: [0, crop.bottom - smallest],
    bottom: [crop.top + smallest, 1],
  };
  return {
    ...crop,
    [across]: clamp(crop[across] + dx, ...ranges[across]),
    [down]: clamp(crop[down] + dy, ...ranges[down]),
  };
}
