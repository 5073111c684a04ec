import { useEffect, useState } from 'react';
import { useAdapters } from './useAdapters';

/** Returns the URI of the phone's copy of `upload`, which shows it before the server has it. */
export function useQueuedFileUri(upload) {
  const { files } = useAdapters();
  const storedName = upload?.storedName;
  const [file, setFile] = useState({});

  useEffect(() => {
    let isCurrent = true;
    const showUri = (uri) => isCurrent && setFile({ storedName, uri });
    if (storedName) {
      files.getUri(storedName).then(showUri, () => showUri(undefined));
    }
    return () => {
      isCurrent = false;
    };
  }, [files, storedName]);

  return file.storedName === storedName ? file.uri : undefined;
}
