import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Linking, Platform } from 'react-native';

/** A picked file is `{ uri, name, sizeBytes, mimeType }`. A cancelled picker gives an empty list. */
export function createPickers(getFileSize) {
  const toPickedFile = ({ uri, name, fileName, size, fileSize, mimeType }) => ({
    uri,
    name: name ?? fileName ?? uri.split('/').at(-1),
    sizeBytes: getFileSize?.(uri) ?? size ?? fileSize,
    mimeType,
  });

  return {
    async pickDocuments({ mimeTypes = '*/*', isMultiple = false } = {}) {
      const { assets } = await getDocumentAsync({
        type: mimeTypes,
        multiple: isMultiple,
        // Android copies on its main thread, which a large video would block for minutes.
        copyToCacheDirectory: Platform.OS !== 'android',
      });
      return (assets ?? []).map(toPickedFile);
    },

    /** Resolves to `{ isDenied, files }`. */
    async pickFromCameraRoll({ mediaTypes = ['images', 'videos'], isMultiple = false } = {}) {
      if (!(await requestMediaLibraryPermissionsAsync()).granted) {
        return { isDenied: true, files: [] };
      }
      const { assets } = await launchImageLibraryAsync({
        mediaTypes,
        allowsMultipleSelection: isMultiple,
        orderedSelection: true,
        // Without it, iOS fails on a video whose original is only in iCloud.
        shouldDownloadFromNetwork: true,
      });
      return { isDenied: false, files: (assets ?? []).map(toPickedFile) };
    },

    openSettings: () => Linking.openSettings(),
  };
}
