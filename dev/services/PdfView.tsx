import {useEffect, useEffectEvent, useState} from 'react';
import type {ReactElement, UIEvent} from 'react';

import type {PdfViewProps} from '../../src/platform/PlatformServices';
import type {RenderedPage} from './renderPdfPages';

export function PdfView({
  uri,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  const [pages, setPages] = useState<RenderedPage[]>([]);
  const reportPage = useEffectEvent(onPageChange);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isMounted = true;

    async function loadPages(): Promise<void> {
      const {renderPdfPages} = await import('./renderPdfPages');
      const renderedPages: RenderedPage[] = [];
      for await (const page of renderPdfPages(uri)) {
        if (!isMounted) {
          return;
        }
        renderedPages.push(page);
        setPages([...renderedPages]);
        if (renderedPages.length === 1) {
          reportPage(1, page.pageCount);
        }
      }
    }

    loadPages().catch((error: Error) =>
      reportError(
        error.name === 'PasswordException' ? 'passwordProtected' : 'unreadable',
      ),
    );
    return () => {
      isMounted = false;
    };
  }, [uri]);

  function handleScroll({currentTarget}: UIEvent<HTMLElement>): void {
    const {scrollTop, scrollHeight, clientHeight} = currentTarget;
    const scrolledFraction =
      scrollTop / Math.max(1, scrollHeight - clientHeight);
    const pageIndex = Math.round(scrolledFraction * (pages.length - 1));
    onPageChange(pageIndex + 1, pages[0]?.pageCount ?? 0);
  }

  return (
    <div style={{flex: '1 1 0', overflowY: 'auto'}} onScroll={handleScroll}>
      {pages.map(({imageUrl}, index) => (
        <img
          key={index}
          src={imageUrl}
          alt={`PDF page ${index + 1}`}
          style={{display: 'block', width: '100%', marginBottom: 10}}
        />
      ))}
    </div>
  );
}
