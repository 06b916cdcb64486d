function memoryFile() {
  const file = {
    stored: undefined,
    read: async () => file.stored,
    write: async (snapshot) => void (file.stored = JSON.parse(JSON.stringify(snapshot))),
    remove: async () => void (file.stored = undefined),
  };
  return file;
}

/** Where the yard and the jobs are kept in tests. Signing in empties both. */
export const [yardFile, jobsFile] = [memoryFile(), memoryFile()];

const smallCopies = new Set<string>();

export const smallCopyFiles = {
  ids: async () => [...smallCopies],
  write: async (id: string) => void smallCopies.add(id),
  uri: async (id: string) => (smallCopies.has(id) ? `file:///small-copies/${id}.jpg` : null),
  remove: async (id: string) => void smallCopies.delete(id),
  removeAll: async () => smallCopies.clear(),
};
