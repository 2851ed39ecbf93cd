export function ClaimSearchScreen() {
  return null;
}
