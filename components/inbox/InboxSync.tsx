export function InboxSync(): null {
  return null;
}
