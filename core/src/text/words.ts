/** `1 item`, `3 items`. */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** `Latte, Mocha and 2 more`. */
export function listNames(names: readonly string[], most = 3): string {
  const shown = names.slice(0, most);
  const last =
    names.length > most ? `${names.length - most} more` : shown.pop();
  return shown.length > 0 ? `${shown.join(', ')} and ${last}` : (last ?? '');
}

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}
