export function getGradientStyle(gradient: string): { backgroundImage: string } {
  return { backgroundImage: gradient };
}
