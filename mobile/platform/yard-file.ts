import { File, Paths } from 'expo-file-system';

export interface SnapshotFile {
  read(): Promise<unknown>;
  write(snapshot: object): Promise<void>;
  remove(): Promise<void>;
}

function snapshotFile(name: string): SnapshotFile {
  // Not in the cache folder, which the system may empty while the phone has no signal.
  const file = (): File => new File(Paths.document, `${name}.json`);
  const nextFile = (): File => new File(Paths.document, `${name}.next.json`);
  return {
    async read() {
      return file().exists ? JSON.parse(await file().text()) : undefined;
    },
    async write(snapshot) {
      // Written aside first, so that a full disk leaves the last snapshot whole.
      const next = nextFile();
      next.write(JSON.stringify(snapshot));
      if (file().exists) file().delete();
      next.move(file());
    },
    async remove() {
      [file(), nextFile()].filter(({ exists }) => exists).forEach((stored) => stored.delete());
    },
  };
}

export const yardFile = snapshotFile('yard');
export const jobsFile = snapshotFile('jobs');
