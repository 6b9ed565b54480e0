import { useEffect, useState } from 'react';
import { removeDuplicates } from '@batchslate/functions/domain/collections';
import { readMirror, writeMirror } from '../../services/storage/mirror';

const MIRROR_KEY = JSON.stringify(['recentRemarks']);
const REMARK_COUNT = 6;

/** Returns this person's latest remarks, then others on the sheet, and a function that adds one. */
export function useRecentRemarks(sheetRemarks) {
  const [storedRemarks, setStoredRemarks] = useState([]);
  useEffect(() => {
    readMirror(MIRROR_KEY).then((remarks) => setStoredRemarks(remarks ?? []));
  }, []);

  const keepLatest = (remarks) => removeDuplicates(remarks.filter(Boolean)).slice(0, REMARK_COUNT);
  return [
    keepLatest([...storedRemarks, ...sheetRemarks]),
    (remark) => writeMirror(MIRROR_KEY, keepLatest([remark, ...storedRemarks])),
  ];
}
