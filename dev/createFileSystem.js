const DEFAULT_FREE_BYTES = 8e9;
const PAGE_BYTES = 65_536;

const getSizeKey = path => `size:${path}`;
const getPageKey = (path, pageIndex) => `page:${path}:${pageIndex}`;

/** Lists the part of each page that the byte range from `start` to `end` covers. */
function listPageSpans(start, end) {
  const spans = [];
  for (let position = start; position < end;) {
    const offset = position % PAGE_BYTES;
    const length = Math.min(PAGE_BYTES - offset, end - position);
    const pageIndex = Math.floor(position / PAGE_BYTES);
    spans.push({pageIndex, offset, length, rangeOffset: position - start});
    position += length;
  }
  return spans;
}

/**
 * Implements the Files service on a key-value store, in pages so that an append is cheap. It fails
 * where a phone does: on a full disk, after a partial write; on a read past the end; and on an
 * existing destination.
 * @param {{get: Function, put: Function, delete: Function, listKeys: (prefix: string) => Promise<string[]>}} store
 * @returns {import('../src/services/serviceTypes').Files} With a writable `freeBytes`, and `listPaths`.
 */
export function createFileSystem(store) {
  async function getExistingSize(path) {
    const size = await files.getSize(path);
    if (size === null) {
      throw new Error(`ENOENT: ${path}`);
    }
    return size;
  }

  async function writeAt(path, position, bytes) {
    const size = (await files.getSize(path)) ?? 0;
    const end = Math.min(position + bytes.length, size + files.freeBytes);
    for (const span of listPageSpans(position, end)) {
      const key = getPageKey(path, span.pageIndex);
      const page = (await store.get(key)) ?? new Uint8Array(PAGE_BYTES);
      page.set(
        bytes.subarray(span.rangeOffset, span.rangeOffset + span.length),
        span.offset,
      );
      await store.put(key, page);
    }
    await store.put(getSizeKey(path), Math.max(size, end));
    files.freeBytes -= Math.max(0, end - size);
    if (end < position + bytes.length) {
      throw new Error(`ENOSPC: ${path}`);
    }
  }

  async function removeFile(path) {
    const size = await files.getSize(path);
    if (size !== null) {
      await store.delete(getSizeKey(path));
      for (const {pageIndex} of listPageSpans(0, size)) {
        await store.delete(getPageKey(path, pageIndex));
      }
      files.freeBytes += size;
    }
  }

  const files = {
    freeBytes: DEFAULT_FREE_BYTES,

    async listPaths(prefix = '') {
      const keys = await store.listKeys(getSizeKey(prefix));
      return keys.map(key => key.slice(getSizeKey('').length));
    },

    getSize: async path => (await store.get(getSizeKey(path))) ?? null,
    getFreeSpace: async () => files.freeBytes,
    appendBytes: async (path, bytes) =>
      writeAt(path, await getExistingSize(path), bytes),
    overwriteStart: (path, bytes) => writeAt(path, 0, bytes),

    async writeBytes(path, bytes) {
      await removeFile(path);
      await writeAt(path, 0, bytes);
    },

    async readBytes(path, range) {
      const size = await getExistingSize(path);
      if (range && range.position >= size) {
        throw new Error(
          `position ${range.position} is past the end of ${path}`,
        );
      }
      const start = range?.position ?? 0;
      const bytes = new Uint8Array(
        Math.min(size - start, range?.length ?? size),
      );
      for (const span of listPageSpans(start, start + bytes.length)) {
        const page = await store.get(getPageKey(path, span.pageIndex));
        bytes.set(
          page.subarray(span.offset, span.offset + span.length),
          span.rangeOffset,
        );
      }
      return bytes;
    },

    async listNames(directory) {
      const paths = await files.listPaths(`${directory}/`);
      return [
        ...new Set(
          paths.map(path => path.slice(directory.length + 1).split('/')[0]),
        ),
      ];
    },

    async copyFile(source, destination) {
      if ((await files.getSize(destination)) !== null) {
        throw new Error(`EEXIST: ${destination}`);
      }
      await writeAt(destination, 0, await files.readBytes(source));
    },

    async moveDirectory(source, destination) {
      const paths = await files.listPaths(`${source}/`);
      if (paths.length === 0) {
        throw new Error(`ENOENT: ${source}`);
      }
      for (const path of paths) {
        const bytes = await files.readBytes(path);
        await removeFile(path);
        await writeAt(destination + path.slice(source.length), 0, bytes);
      }
    },

    async remove(path) {
      for (const filePath of [path, ...(await files.listPaths(`${path}/`))]) {
        await removeFile(filePath);
      }
    },
  };
  return files;
}
