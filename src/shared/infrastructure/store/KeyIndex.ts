/** Splits `<kind>/<id>`. An id may contain slashes; a kind may not. */
export function splitKey(key: string): { kind: string; id: string } {
  const separatorIndex = key.indexOf('/');
  return { kind: key.slice(0, separatorIndex), id: key.slice(separatorIndex + 1) };
}

/** The stored ids of each kind. */
export class KeyIndex {
  private readonly idsByKind = new Map<string, Set<string>>();

  constructor(keys: string[]) {
    keys.forEach(key => this.addKey(key));
  }

  getIds(kind: string): ReadonlySet<string> {
    return this.idsByKind.get(kind) ?? new Set();
  }

  addKey(key: string): void {
    const { kind, id } = splitKey(key);
    this.idsByKind.set(kind, (this.idsByKind.get(kind) ?? new Set<string>()).add(id));
  }

  removeKey(key: string): void {
    const { kind, id } = splitKey(key);
    this.idsByKind.get(kind)?.delete(id);
  }
}
