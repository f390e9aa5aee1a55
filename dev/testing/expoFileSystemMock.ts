/** The in-memory files behind this mock of expo-file-system. */
export const contentsByUri = new Map<string, string>();

export const Paths = { cache: "file:///cache", document: "file:///document" };

class Entry {
  readonly uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === "string" ? part : part.uri)).join("/");
  }
}

export class File extends Entry {
  get exists() {
    return contentsByUri.has(this.uri);
  }

  create() {
    contentsByUri.set(this.uri, "");
  }

  write(content: string) {
    contentsByUri.set(this.uri, content);
  }

  async text() {
    return contentsByUri.get(this.uri);
  }

  async bytes() {
    return contentsByUri.get(this.uri);
  }

  delete() {
    contentsByUri.delete(this.uri);
  }
}

export class Directory extends Entry {
  private listFileUris() {
    return [...contentsByUri.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }

  get exists() {
    return this.listFileUris().length > 0;
  }

  create() {}

  delete() {
    this.listFileUris().forEach((uri) => contentsByUri.delete(uri));
  }
}
