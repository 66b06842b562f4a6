import type { PDFContext, PDFRef } from 'pdf-lib';
import type { VaultExport } from '../../lib/vaultExport';
import type { PdfLabels } from '../PdfLabels';
import type { ProgressReporter } from '../progress';
import type { Typesetter } from '../text/loadTypesetter';
import type { PdfFont } from '../text/PdfFont';
import { drawServiceCard } from './drawServiceCard';
import { PageCanvas } from './PageCanvas';
import { PageFrame } from './PageFrame';
import { paginateCards } from './paginateCards';
import { PAGE_HEIGHT, PAGE_WIDTH } from './printTheme';
import { layOutServiceCard } from './serviceCard';
import type { ServiceCard } from './serviceCard';

const SERVICES_PER_YIELD = 20;
/** The fraction of this step that laying out the cards takes. */
const LAYOUT_FRACTION = 0.3;

/** Draws the printout into `context` and returns the reference of its page tree. */
export async function registerPages(
  context: PDFContext,
  vaultExport: VaultExport,
  typesetter: Typesetter,
  labels: PdfLabels,
  reportProgress: ProgressReporter,
): Promise<PDFRef> {
  const { services } = vaultExport;
  const cards: ServiceCard[] = [];
  for (const [index, service] of services.entries()) {
    if (index % SERVICES_PER_YIELD === 0) {
      await reportProgress((LAYOUT_FRACTION * index) / services.length);
    }
    cards.push(layOutServiceCard(service, typesetter, labels));
  }

  const frame = new PageFrame(vaultExport, typesetter, labels);
  const pages = paginateCards(cards, frame.firstPageTop);
  const pageTreeRef = context.nextRef();
  const resourcesRef = context.nextRef();
  const pageRefs: PDFRef[] = [];
  const usedFonts = new Set<PdfFont>();

  for (const [index, page] of pages.entries()) {
    await reportProgress(
      LAYOUT_FRACTION + ((1 - LAYOUT_FRACTION) * index) / pages.length,
    );
    const canvas = new PageCanvas();
    frame.drawHeader(canvas, index + 1);
    for (const { card, y } of page) {
      drawServiceCard(canvas, card, y);
    }
    frame.drawFooter(canvas, index + 1, pages.length);

    canvas.usedFonts.forEach((font) => usedFonts.add(font));
    const pageDict = context.obj({
      Type: 'Page',
      Parent: pageTreeRef,
      MediaBox: [0, 0, PAGE_WIDTH, PAGE_HEIGHT],
      Resources: resourcesRef,
      Contents: context.register(context.stream(canvas.encodeContents())),
    });
    pageRefs.push(context.register(pageDict));
  }

  const fontEntries = [...usedFonts].map(
    (font) => [font.resourceName, font.register(context)] as const,
  );
  context.assign(
    resourcesRef,
    context.obj({ Font: Object.fromEntries(fontEntries) }),
  );
  context.assign(
    pageTreeRef,
    context.obj({ Type: 'Pages', Kids: pageRefs, Count: pageRefs.length }),
  );
  return pageTreeRef;
}
