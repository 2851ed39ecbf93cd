export function MemberClaimsScreen() {
  return null;
}
