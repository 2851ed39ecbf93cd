export function InterestsScreen() {
  return null;
}
