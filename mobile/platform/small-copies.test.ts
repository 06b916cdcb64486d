import { smallCopyFiles } from './small-copies';

const mockDisk = { files: new Map<string, Uint8Array>(), hasFolder: false, isFull: false };

jest.unmock('./small-copies');
jest.mock('expo-file-system', () => {
  class File {
    name: string;
    constructor(_folder, name) {
      this.name = name;
    }
    get uri() {
      return `file:///${this.name}`;
    }
    get exists() {
      return mockDisk.files.has(this.name);
    }
    write(bytes) {
      if (!mockDisk.hasFolder) throw new Error('No such folder');
      mockDisk.files.set(this.name, mockDisk.isFull ? bytes.slice(0, 1) : bytes);
      if (mockDisk.isFull) throw new Error('No space left');
    }
    delete() {
      if (!mockDisk.files.delete(this.name)) throw new Error('No such file');
    }
    move(target) {
      mockDisk.files.set(target.name, mockDisk.files.get(this.name)!);
      this.delete();
    }
  }
  class Directory {
    get exists() {
      return mockDisk.hasFolder;
    }
    create() {
      mockDisk.hasFolder = true;
    }
    list() {
      return [...mockDisk.files.keys()].map((name) => new File(this, name));
    }
    delete() {
      Object.assign(mockDisk, { files: new Map(), hasFolder: false });
    }
  }
  return { File, Directory, Paths: { document: 'documents' } };
});

test('keeps whole pictures only, until they are removed', async () => {
  const jpeg = new Uint8Array([255, 216, 255]).buffer;
  expect(await smallCopyFiles.ids()).toEqual([]);
  for (const id of ['dent', 'chip']) await smallCopyFiles.write(id, jpeg);
  await smallCopyFiles.remove('chip');
  expect(await smallCopyFiles.ids()).toEqual(['dent']);

  mockDisk.isFull = true;
  await expect(smallCopyFiles.write('crack', jpeg)).rejects.toThrow();
  expect(await Promise.all(['dent', 'crack'].map(smallCopyFiles.uri))).toEqual(['file:///dent.jpg', null]);
  await smallCopyFiles.removeAll();
  expect(mockDisk.files.size).toBe(0);
});
