/** Returns the opaque colour that is `fraction` of the way from `from` to `to`. Both are `#RRGGBB`. */
export function mixColors(from: string, to: string, fraction: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const [start, end] = [from, to].map((color) => parseInt(color.slice(offset, offset + 2), 16));
    return formatHexByte(start + (end - start) * fraction);
  });
  return `#${channels.join('')}`;
}

/** `color` is `#RRGGBB`. At the default opacity, text in the full colour stays readable on the result. */
export function withOpacity(color: string, opacity = 0.12): string {
  return color + formatHexByte(opacity * 255);
}

function formatHexByte(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}
