// expo-file-system's classes over a map of address to content.
export const disk = new Map();

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  get contents() {
    return [...disk.keys()].filter((uri) => uri.startsWith(this.uri));
  }
  get exists() {
    return this.contents.length > 0;
  }
  delete() {
    this.contents.forEach((uri) => disk.delete(uri));
  }
}

export class File extends Entry {
  write(content) {
    disk.set(this.uri, content);
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn(async () => new Directory('content://downloads'));
  create() {}
  createFile(name) {
    return new File(this, name);
  }
}

export const Paths = { cache: 'file:///cache' };
