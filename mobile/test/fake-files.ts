/** The addresses of the files that exist. */
export const disk = new Set<string>();

type Part = string | { uri: string };

class Entry {
  uri: string;

  constructor(...parts: Part[]) {
    this.uri = parts
      .map((part) => (typeof part === 'string' ? part : part.uri))
      .join('/');
  }
}

export class File extends Entry {
  get exists() {
    return disk.has(this.uri);
  }

  delete() {
    disk.delete(this.uri);
  }

  async move(destination: File) {
    disk.add(destination.uri);
  }
}

export class Directory extends Entry {
  create() {}
}

/** With the classes above, the part of expo-file-system that the app uses. */
export const Paths = { cache: 'file:///cache', document: 'file:///documents' };
