import type * as PdfJs from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { PdfViewProps } from './PdfView';

/** The build copies PDF.js here. */
const FOLDER = '/pdfjs';
const WIDEST_PAGE = 900;
const GAP = 12;
/** Safari draws nothing on a canvas of more than 16 million pixels. */
const WIDEST_CANVAS = 3000;

async function open(bytes: Uint8Array): Promise<PdfJs.PDFDocumentProxy> {
  const library = `${FOLDER}/pdf.min.mjs`;
  const pdfjs: typeof PdfJs = await import(/* @metro-ignore */ library);
  pdfjs.GlobalWorkerOptions.workerSrc = `${FOLDER}/pdf.worker.min.mjs`;
  return pdfjs.getDocument({
    // The worker takes the buffer that it is given, and Save still needs ours.
    data: bytes.slice(),
    standardFontDataUrl: `${FOLDER}/standard_fonts/`,
    wasmUrl: `${FOLDER}/wasm/`,
    // The Content-Security-Policy allows neither.
    useWasm: false,
    isEvalSupported: false,
  }).promise;
}

const pagesOf = (pdf: PdfJs.PDFDocumentProxy): Promise<PdfJs.PDFPageProxy[]> =>
  Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));

export function PdfView({ bytes, zoom, ground, onPage, onError }: PdfViewProps): ReactNode {
  const [pages, setPages] = useState<PdfJs.PDFPageProxy[]>([]);
  const [room, setRoom] = useState(0);
  const [inView, setInView] = useState({ first: 0, last: 0 });
  const scroller = useRef<HTMLDivElement>(null);
  const fail = useEffectEvent(onError);
  const width = Math.round(Math.min(room - 2 * GAP, WIDEST_PAGE) * zoom);

  function noteScroll(): void {
    if (!scroller.current || pages.length === 0) return;
    const { top, bottom } = scroller.current.getBoundingClientRect();
    const boxes = [...scroller.current.children].map((page) => page.getBoundingClientRect());
    const lastAbove = (line: number): number => Math.max(0, boxes.filter((box) => box.top < line).length - 1);
    setInView({ first: lastAbove(top), last: lastAbove(bottom) });
    onPage(lastAbove(scroller.current.scrollTop > 0 ? (top + bottom) / 2 : top) + 1, pages.length);
  }
  const noteLayout = useEffectEvent(noteScroll);
  useEffect(() => noteLayout(), [pages, width]);

  useEffect(() => {
    let isWanted = true;
    const opening = open(bytes);
    opening.then(pagesOf).then(setPages, () => isWanted && fail());
    return () => {
      isWanted = false;
      opening.then((pdf) => pdf.destroy()).catch(() => undefined);
    };
  }, [bytes]);

  return (
    <View style={{ flex: 1 }} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || room)}>
      <div
        ref={scroller}
        role="document"
        aria-label="Pages"
        tabIndex={0}
        onScroll={noteScroll}
        style={{ position: 'absolute', inset: 0, overflow: 'auto', padding: GAP, background: ground }}
      >
        {width > 0 &&
          pages.map((page, index) => (
            <PdfPage
              key={index}
              page={page}
              width={width}
              isNear={index >= inView.first - 1 && index <= inView.last + 1}
            />
          ))}
      </div>
    </View>
  );
}

/** Only pages near the screen hold pixels, so a long booklet costs no more memory than a short one. */
function PdfPage({ page, width, isNear }: { page: PdfJs.PDFPageProxy; width: number; isNear: boolean }): ReactNode {
  const surface = useRef<HTMLCanvasElement>(null);
  const [words, setWords] = useState('');
  const paper = page.getViewport({ scale: 1 });

  useEffect(() => {
    const canvas = surface.current;
    if (!canvas || !isNear) return;
    const viewport = page.getViewport({ scale: Math.min(width * devicePixelRatio, WIDEST_CANVAS) / paper.width });
    Object.assign(canvas, { width: viewport.width, height: viewport.height });
    const drawing = page.render({ canvas, viewport });
    drawing.promise
      .then(() => page.getTextContent())
      .then(({ items }) => setWords(items.map((item) => ('str' in item ? item.str : '')).join(' ')))
      // Scrolling away cancels the drawing.
      .catch(() => undefined);
    return () => {
      drawing.cancel();
      Object.assign(canvas, { width: 0, height: 0 });
    };
  }, [page, paper.width, width, isNear]);

  const height = (width * paper.height) / paper.width;
  return (
    // A screen reader reads what a canvas contains.
    <canvas ref={surface} style={{ display: 'block', width, height, margin: `0 auto ${GAP}px`, background: 'white' }}>
      {words}
    </canvas>
  );
}
