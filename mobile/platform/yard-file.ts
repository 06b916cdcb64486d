import { File, Paths } from 'expo-file-system';

// Not in the cache folder, which the system may empty while the phone has no signal.
const file = (): File => new File(Paths.document, 'yard.json');

export const yardFile = {
  async read(): Promise<unknown> {
    return file().exists ? JSON.parse(await file().text()) : undefined;
  },
  async write(snapshot: object): Promise<void> {
    // Written aside first, so that a full disk leaves the last snapshot whole.
    const next = new File(Paths.document, 'yard.next.json');
    next.write(JSON.stringify(snapshot));
    if (file().exists) file().delete();
    next.move(file());
  },
  async remove(): Promise<void> {
    const both = [file(), new File(Paths.document, 'yard.next.json')];
    both.filter(({ exists }) => exists).forEach((stored) => stored.delete());
  },
};
