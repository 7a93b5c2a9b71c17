import {useEffect, useRef} from 'react';

import type {FileParent} from '../../../domain/files';
import {useFiles} from '../../../hooks/useFiles';
import {useScrollToEnd} from '../useScrollToEnd';
import type {EndScroller} from '../useScrollToEnd';

/** The images are the form's last field, so a new one would otherwise appear off screen. */
export function useScrollToNewImage(
  parent: FileParent,
): EndScroller['scrollRef'] {
  const {scrollRef, scrollToEnd} = useScrollToEnd();
  const fileCount = useFiles(parent).length;
  const previousFileCount = useRef(fileCount);

  useEffect(() => {
    if (fileCount > previousFileCount.current) {
      scrollToEnd();
    }
    previousFileCount.current = fileCount;
  }, [fileCount, scrollToEnd]);

  return scrollRef;
}
