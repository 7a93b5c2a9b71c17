import {
  getDocument,
  GlobalWorkerOptions,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.mjs?url';

GlobalWorkerOptions.workerSrc = workerUrl;

const RENDER_SCALE = 1.5;

export interface RenderedPage {
  imageUrl: string;
  pageCount: number;
}

/** Yields each page of the PDF at `uri` as an image, in order. */
export async function* renderPdfPages(
  uri: string,
): AsyncGenerator<RenderedPage> {
  const loadingTask = getDocument({url: uri});
  try {
    const pdf = await loadingTask.promise;
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      const page = await pdf.getPage(pageNumber);
      const viewport = page.getViewport({scale: RENDER_SCALE});
      const canvas = document.createElement('canvas');
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      await page.render({canvas, viewport}).promise;
      yield {imageUrl: canvas.toDataURL('image/jpeg'), pageCount: pdf.numPages};
    }
  } finally {
    await loadingTask.destroy();
  }
}
