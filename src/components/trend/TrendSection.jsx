export function TrendSection() {
  return null;
}
