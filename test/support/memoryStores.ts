export function createMemoryKeyValueStore(initialEntries = {}) {
  const values = new Map<string, string>(Object.entries(initialEntries));
  return {
    values,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    async setMany(entries: Record<string, string>) {
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
  };
}

export function createMemoryFileStore() {
  const contents = new Map<string, Uint8Array>();

  function readFile(path) {
    if (!contents.has(path)) {
      throw new Error(`ENOENT: no file at ${path}`);
    }
    return contents.get(path);
  }

  function listDescendants(directory) {
    return [...contents.keys()].filter(path =>
      path.startsWith(`${directory}/`),
    );
  }

  return {
    contents,
    getSize: async path => contents.get(path)?.length ?? null,
    getUri: async path => (contents.has(path) ? `file:///${path}` : null),
    listFiles: async directory =>
      listDescendants(directory)
        .map(path => path.slice(directory.length + 1))
        .filter(name => !name.includes('/')),
    read: async (path, { offset, length } = { offset: 0, length: Infinity }) =>
      readFile(path).slice(offset, offset + length),
    async write(path, bytes) {
      contents.set(path, Uint8Array.from(bytes));
    },
    async append(path, bytes) {
      const previous = contents.get(path) ?? new Uint8Array();
      contents.set(path, new Uint8Array(Buffer.concat([previous, bytes])));
    },
    async copy(source, destination) {
      if (contents.has(destination)) {
        throw new Error(`EEXIST: a file exists at ${destination}`);
      }
      contents.set(destination, readFile(source));
    },
    async remove(path) {
      [path, ...listDescendants(path)].forEach(key => contents.delete(key));
    },
  };
}
