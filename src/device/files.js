import { Directory, File, FileMode, Paths } from 'expo-file-system';

// Files are stored by name, because iOS moves the app's directory with each update.
const getDirectory = () => new Directory(Paths.document, 'uploads');
const getFile = (storedName) => new File(getDirectory(), storedName);

export const files = {
  async copyToAppStorage(sourceUri, storedName) {
    getDirectory().create({ idempotent: true });
    await new File(sourceUri).copy(getFile(storedName));
  },

  // File.slice would load the whole file.
  async readRange(storedName, offset, length) {
    const handle = getFile(storedName).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  getUri: async (storedName) => getFile(storedName).uri,

  async remove(storedName) {
    const file = getFile(storedName);
    if (file.exists) {
      file.delete();
    }
  },
};
