import { useState } from 'react';
import { useAction } from './useAction';
import { useAdapters } from './useAdapters';

const PICKER_OPTIONS = {
  media: {
    mediaTypes: ['images', 'videos'],
    // Android knows no media type for some camera files, such as .MTS.
    mimeTypes: ['video/*', 'image/*', 'audio/*', 'application/octet-stream'],
    isMultiple: true,
  },
  logo: { mediaTypes: ['images'], mimeTypes: 'image/*', isMultiple: false },
};

/** Picks `media` or a `logo`, and calls `onPick(files)` unless the user cancels. */
export function useMediaPicker(purpose, onPick) {
  const { pickers } = useAdapters();
  const [isDenied, setIsDenied] = useState(false);
  const reportFiles = (files) => files.length > 0 && onPick(files);

  const [pickFromCameraRoll] = useAction(async () => {
    const result = await pickers.pickFromCameraRoll(PICKER_OPTIONS[purpose]);
    setIsDenied(result.isDenied);
    await reportFiles(result.files);
  });
  const [pickFromFiles] = useAction(async () =>
    reportFiles(await pickers.pickDocuments(PICKER_OPTIONS[purpose])),
  );

  return { isDenied, pickFromCameraRoll, pickFromFiles };
}
