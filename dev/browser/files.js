// The origin private file system stands in for app storage, so queued files survive a reload.
async function getFileHandle(storedName, options) {
  return (await navigator.storage.getDirectory()).getFileHandle(storedName, options);
}

const getFile = async (storedName) => (await getFileHandle(storedName)).getFile();

export const files = {
  async copyToAppStorage(sourceUri, storedName) {
    const handle = await getFileHandle(storedName, { create: true });
    await (await fetch(sourceUri)).body.pipeTo(await handle.createWritable());
  },
  async readRange(storedName, offset, length) {
    const file = await getFile(storedName);
    return new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
  },
  getUri: async (storedName) => URL.createObjectURL(await getFile(storedName)),
  async remove(storedName) {
    await (await navigator.storage.getDirectory()).removeEntry(storedName).catch(() => {});
  },
};
