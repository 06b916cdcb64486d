import { UNREADABLE_PICTURE } from '@/outbox/errors';
import { Bench, noAnswer, subject } from '@/outbox/testing/bench';
import { answersWith } from '@/outbox/testing/fake-phone';
import { localPhotoUri, photoFiles } from './photo-files';

/** The phone's files by uri. The app's folder is part of each, as on iOS. */
const mockPhone = {
  home: '',
  files: new Map<string, Record<string, any>>(),
  folders: new Set<string>(),
  held: 0,
};

jest.unmock('./photo-files');

jest.mock('expo-file-system', () => {
  class Path {
    uri: string;
    constructor(...parts: (string | Path)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    get name() {
      return this.uri.split('/').pop();
    }
  }
  class File extends Path {
    get exists() {
      return mockPhone.files.has(this.uri);
    }
    get modificationTime() {
      return mockPhone.files.get(this.uri)?.modified;
    }
    move(target: File) {
      if (!mockPhone.folders.has(target.uri.replace(/\/[^/]+$/, ''))) throw new Error('No such folder');
      mockPhone.files.set(target.uri, mockPhone.files.get(this.uri)!);
      this.delete();
    }
    delete() {
      if (!mockPhone.files.delete(this.uri)) throw new Error('No such file');
    }
  }
  class Directory extends Path {
    get exists() {
      return mockPhone.folders.has(this.uri);
    }
    create() {
      mockPhone.folders.add(this.uri);
    }
    list() {
      return [...mockPhone.files.keys()]
        .filter((uri) => uri.startsWith(this.uri))
        .map((uri) => new File(uri));
    }
  }
  const Paths = {
    get document() {
      return new Directory(mockPhone.home, 'Documents');
    },
    get cache() {
      return new Directory(mockPhone.home, 'Caches');
    },
  };
  return { File, Directory, Paths };
});

jest.mock('expo-image-manipulator', () => {
  const native = <Fields>(fields: Fields) => {
    mockPhone.held++;
    return { ...fields, release: () => mockPhone.held-- };
  };
  const manipulate = (uri: string) => {
    let size = mockPhone.files.get(uri);
    const context: object = native({
      resize: (next: object) => ((size = next), context),
      renderAsync: async () => {
        if (!size?.width) throw new Error('Cannot decode');
        const saveAsync = async ({ format }: { format: string }) => {
          const saved = `${mockPhone.home}/Caches/fitted`;
          mockPhone.files.set(saved, { ...size, format, modified: Date.now() });
          return { uri: saved };
        };
        return native({ width: size.width, height: size.height, saveAsync });
      },
    });
    return context;
  };
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
});

function shoot(picture: object = { width: 3000, height: 4000 }) {
  const uri = `${mockPhone.home}/Caches/Camera/shot.heic`;
  mockPhone.files.set(uri, picture);
  return uri;
}

function updateTheApp(home: string) {
  const moved = (uri: string) => uri.replace(mockPhone.home, home);
  mockPhone.files = new Map([...mockPhone.files].map(([uri, file]) => [moved(uri), file]));
  mockPhone.folders = new Set([...mockPhone.folders].map(moved));
  mockPhone.home = home;
}

beforeEach(() => {
  Object.assign(mockPhone, { home: 'file:///app-1', files: new Map(), folders: new Set(), held: 0 });
});

test('a photo is cut to a 2,048 px JPEG and moved from the cache to the documents', async () => {
  await photoFiles.keep('one', shoot());

  expect(Object.fromEntries(mockPhone.files)).toEqual({
    'file:///app-1/Documents/outbox-photos/one.jpg': expect.objectContaining({
      width: 1536,
      height: 2048,
      format: 'jpeg',
    }),
  });
  expect(mockPhone.held).toBe(0);
});

test('a small picture is not enlarged, and one outside the cache is left where it was', async () => {
  mockPhone.files.set('file:///library/own.png', { width: 800, height: 600 });

  await photoFiles.keep('one', 'file:///library/own.png');

  expect([...mockPhone.files.values()].map(({ width }) => width)).toEqual([800, 800]);
});

test('a photo counts as kept even if the system has cleared its original meanwhile', async () => {
  const original = shoot();
  const keeping = photoFiles.keep('one', original);
  mockPhone.files.delete(original);

  await keeping;
  expect(await localPhotoUri('one')).not.toBeNull();
});

test('a file that is no picture is refused in words', async () => {
  await expect(photoFiles.keep('one', shoot({}))).rejects.toThrow(UNREADABLE_PICTURE);
  expect(mockPhone.held).toBe(0);
});

test('only old files count as old, and a removed one is gone', async () => {
  expect(await photoFiles.idsOlderThan(0)).toEqual([]);
  await photoFiles.keep('old', shoot());
  await photoFiles.keep('new', shoot());
  mockPhone.files.get((await localPhotoUri('old'))!)!.modified -= 120_000;

  expect(await photoFiles.idsOlderThan(60_000)).toEqual(['old']);

  await photoFiles.remove('old');
  expect(await photoFiles.uploadPart('old')).toBeNull();
});

describe("with React Native's own FormData", () => {
  const nodeFormData = globalThis.FormData;
  beforeAll(() => {
    const PhoneFormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
    globalThis.FormData = class extends PhoneFormData {
      *[Symbol.iterator]() {
        for (const part of this.getParts()) yield [part.fieldName, part.string ?? part];
      }
    } as never;
  });
  afterAll(() => {
    globalThis.FormData = nodeFormData;
  });

  test('a photo queued before an update is uploaded from the new documents folder', async () => {
    const bench = new Bench();
    bench.intercept = noAnswer;
    const draft = (await bench.open(undefined, photoFiles)).draft(subject);
    const { id } = await draft.addPhoto(shoot());
    await draft.queue({ type: 'inspection', body: answersWith('damage') });
    await bench.settle();
    expect([...bench.disk.texts.values()].join()).not.toContain('file:');

    updateTheApp('file:///app-2');
    bench.intercept = () => undefined;
    bench.calls.length = 0;
    await bench.open(undefined, photoFiles);

    expect(Object.keys(bench.calls[0]!.fields).at(-1)).toBe('file');
    expect(bench.calls[0]?.fields.file).toMatchObject({
      uri: `file:///app-2/Documents/outbox-photos/${id}.jpg`,
      name: `${id}.jpg`,
      type: 'image/jpeg',
    });
    expect(mockPhone.files.size).toBe(0);
  });
});
