const clamp = (value, least, most) => Math.min(Math.max(value, least), most);

// The native croppers do not check that origin plus size stays inside the picture.
export function cropInPixels({left, top, right, bottom}, {width, height}) {
  const originX = clamp(Math.round(left * width), 0, width - 1);
  const originY = clamp(Math.round(top * height), 0, height - 1);
  return {
    originX,
    originY,
    width: clamp(Math.round(right * width), originX + 1, width) - originX,
    height: clamp(Math.round(bottom * height), originY + 1, height) - originY,
  };
}

export function shrunkTo(maxSide, {width, height}) {
  const scale = maxSide / Math.max(width, height);
  return {width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale))};
}
