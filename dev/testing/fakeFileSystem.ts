// The parts of expo-file-system that the file service uses. A directory exists while it holds a file.
export const storedFiles = new Map();
export const Paths = { cache: 'cache', document: 'document' };

class FileSystemEntry {
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    this.name = this.uri.split('/').at(-1);
  }

  listUris() {
    return [...storedFiles.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }

  get exists() {
    return this.listUris().length > 0;
  }

  delete() {
    if (!this.exists) throw new Error(`Path does not exist (uri=${this.uri})`);
    for (const uri of this.listUris()) storedFiles.delete(uri);
  }
}

export class File extends FileSystemEntry {
  write(content) {
    storedFiles.set(this.uri, content);
  }

  async text() {
    return storedFiles.get(this.uri);
  }

  async move(destination) {
    if (destination.exists) throw new Error(`Destination exists (uri=${destination.uri})`);
    destination.write(await this.text());
    this.delete();
  }
}

export class Directory extends FileSystemEntry {
  static async pickDirectoryAsync() {
    return new Directory('picked');
  }

  create({ idempotent }) {
    if (this.exists && !idempotent) throw new Error(`Directory exists (uri=${this.uri})`);
  }

  createFile(name) {
    return new File(this, name);
  }

  list() {
    return this.listUris().map((uri) => new File(uri));
  }
}
