export function ExportResultScreen() {
  return null;
}
