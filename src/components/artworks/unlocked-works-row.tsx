export function UnlockedWorksRow() {
  return null;
}
