export function GraphicsScreen() {
  return null;
}
