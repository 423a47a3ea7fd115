// The phone's file system, pickers and image encoder, behaving as their libraries' native code does.
import { createHash, randomUUID } from 'node:crypto';

const CACHE = 'file:///cache/';
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

/** `files` maps a URI to its bytes. `picks` is what the next picker gives; `pending`, the photos that Android kept. */
export const disk = {};

export const resetDisk = () =>
  Object.assign(disk, {
    files: new Map(),
    appFolder: 'file:///app-1/',
    full: false,
    cameraAllowed: true,
    picks: [],
    pending: [],
  });

export const aPdf = (name = 'invoice.pdf') => ({ name, bytes: Buffer.from(`%PDF-1.4 ${name}`) });

/** A photo that only the encoder below can decode. `start` is its format's first bytes. */
export const aPhoto = (name = 'photo.jpg', { start = JPEG_START, width = 3000, height = 4000 } = {}) => ({
  name,
  bytes: Buffer.concat([start, Buffer.from(JSON.stringify({ width, height }))]),
});

/** The next picker that opens gives these `{ name, bytes }` files. */
export const willPick = (...files) => (disk.picks = files);

/** Each library leaves its copies in a folder of its own. */
export function cached(folder, bytes) {
  const uri = `${CACHE}${folder}/${randomUUID()}`;
  disk.files.set(uri, bytes);
  return uri;
}

/** The camera app has written its photo. The result is kept only if the app had been told that it was ending. */
export function photoTakenMeanwhile({ resultKept }) {
  const uri = cached('ImagePicker', aPhoto().bytes);
  if (resultKept) disk.pending = [uri];
}

function resultOf(folder, files) {
  const assets = files.map(({ name, bytes }) => ({ name, fileName: name, uri: cached(folder, bytes) }));
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

const picker = (folder) => jest.fn(async () => resultOf(folder, disk.picks.splice(0)));

// The library encodes a name as a URL's path, which leaves these characters as they are. Android then refuses them.
const UNENCODED = /%(5B|5D|5E|7C)/g;
const encode = (name) => encodeURI(name).replace(UNENCODED, decodeURIComponent);

function join([first, ...rest]) {
  const uri = (first.uri ?? first) + rest.map(encode).join('/');
  if (/[[\]^|]/.test(uri)) throw new Error(`Illegal character in path: ${uri}`);
  return uri;
}

class File {
  constructor(...parts) {
    this.uri = join(parts);
    this.name = this.uri.split('/').at(-1);
  }
  get exists() {
    return disk.files.has(this.uri);
  }
  get contentUri() {
    return this.uri.replace('file://', 'content://app');
  }
  get size() {
    return disk.files.get(this.uri)?.length ?? 0;
  }
  get md5() {
    return this.exists ? createHash('md5').update(disk.files.get(this.uri)).digest('hex') : null;
  }
  open() {
    return { readBytes: (length) => disk.files.get(this.uri).subarray(0, length), close() {} };
  }
  create() {
    this.write([]);
  }
  write(bytes) {
    if (disk.full) throw new Error('No space left on device');
    disk.files.set(this.uri, Buffer.from(bytes));
  }
  async copy(destination) {
    destination.write(disk.files.get(this.uri));
  }
  delete() {
    if (!disk.files.delete(this.uri)) throw new Error('No such file');
  }
}

class Directory {
  constructor(...parts) {
    this.uri = `${join(parts)}/`;
  }
  get exists() {
    return this.list().length > 0;
  }
  create() {}
  list() {
    return [...disk.files.keys()].filter((uri) => uri.startsWith(this.uri)).map((uri) => new File(uri));
  }
  delete() {
    this.list().forEach((file) => file.delete());
  }
}

const Paths = {
  cache: { uri: CACHE },
  get document() {
    return { uri: disk.appFolder };
  },
};

export const fileSystem = { File, Directory, Paths };

export const documentPicker = { getDocumentAsync: picker('DocumentPicker') };

export const imagePicker = {
  requestCameraPermissionsAsync: async () => ({ granted: disk.cameraAllowed }),
  launchCameraAsync: picker('ImagePicker'),
  // It needs no permission, so limited access to the library changes nothing.
  launchImageLibraryAsync: picker('ImagePicker'),
  async getPendingResultAsync() {
    await new Promise(setImmediate);
    const photos = disk.pending.splice(0).map((uri) => ({ name: 'photo.jpg', bytes: disk.files.get(uri) }));
    return photos.length > 0 ? resultOf('ImagePicker', photos) : null;
  },
};

export const sizeOfPhoto = (bytes) => JSON.parse(bytes.subarray(bytes.indexOf('{"width"')));

function manipulate(uri) {
  let wanted;
  const context = {
    release() {},
    resize: (side) => (wanted = side) && context,
    async renderAsync() {
      const source = sizeOfPhoto(disk.files.get(uri));
      const scale = wanted ? (wanted.width ?? 0) / source.width + (wanted.height ?? 0) / source.height : 1;
      const size = { width: Math.round(source.width * scale), height: Math.round(source.height * scale) };
      return {
        ...size,
        release() {},
        saveAsync: async () => ({ uri: cached('ImageManipulator', aPhoto('', size).bytes) }),
      };
    },
  };
  return context;
}

export const imageManipulator = { ImageManipulator: { manipulate } };
