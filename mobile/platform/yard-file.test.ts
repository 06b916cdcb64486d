import { yardFile } from './yard-file';

const mockDisk = { files: new Map(), isFull: false };

jest.unmock('./yard-file');
jest.mock('expo-file-system', () => ({
  Paths: { document: 'documents' },
  File: class {
    uri: string;
    constructor(folder, name) {
      this.uri = `${folder}/${name}`;
    }
    get exists() {
      return mockDisk.files.has(this.uri);
    }
    async text() {
      return mockDisk.files.get(this.uri);
    }
    write(content) {
      mockDisk.files.set(this.uri, mockDisk.isFull ? content.slice(0, 3) : content);
      if (mockDisk.isFull) throw new Error('No space left');
    }
    delete() {
      if (!mockDisk.files.delete(this.uri)) throw new Error('No such file');
    }
    move(target) {
      if (target.exists) throw new Error('The destination exists');
      mockDisk.files.set(target.uri, mockDisk.files.get(this.uri));
      this.delete();
    }
  },
}));

beforeEach(() => Object.assign(mockDisk, { files: new Map(), isFull: false }));

test('reads nothing at first, then what was last written', async () => {
  expect(await yardFile.read()).toBeUndefined();
  await yardFile.write({ etag: 'a' });
  await yardFile.write({ etag: 'Škoda' });
  expect(await yardFile.read()).toEqual({ etag: 'Škoda' });
});

test('a full disk leaves the last snapshot whole, and removing leaves nothing', async () => {
  await yardFile.write({ etag: 'a' });
  mockDisk.isFull = true;
  await expect(yardFile.write({ etag: 'b' })).rejects.toThrow();
  expect(await yardFile.read()).toEqual({ etag: 'a' });
  await yardFile.remove();
  expect(mockDisk.files.size).toBe(0);
});
