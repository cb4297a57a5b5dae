import {captureDocument} from './capture';
import {withDrawn} from './stage';

const PX_PER_MM = 96 / 25.4;
const SHEET_ID = 'print-sheet';

// Each page is as long as its document, so that a roll printer wastes no paper.
function pageStyles(pages, {rollMm, printedMm, dots}) {
  const zoom = (printedMm * PX_PER_MM) / dots;
  const sizes = pages.map(({height}, index) => {
    const lengthMm = Math.ceil((height * zoom * 1.03) / PX_PER_MM) + 4;
    return `@page p${index} {size: ${rollMm}mm ${Math.max(lengthMm, rollMm + 1)}mm; margin: 0}
      #${SHEET_ID} > :nth-child(${index + 1}) {page: p${index}; zoom: ${zoom}; margin: 0 auto}`;
  });
  return `@media screen {#${SHEET_ID} {display: none}}
    @media print {
      html, body {height: auto; overflow: visible; background: none}
      body > :not(#${SHEET_ID}) {display: none !important}
      ${sizes.join('\n')}
    }`;
}

const copyOf = view => ({
  node: view.cloneNode(true),
  height: view.offsetHeight,
});

/** A page cannot reach a network printer, so everything goes to the browser's print dialog. */
export const printer = {
  hasDialog: true,
  capture: captureDocument,
  async print({documents, paper}) {
    const pages = await Promise.all(
      documents.map(each => withDrawn(each, paper, copyOf)),
    );
    const sheet = Object.assign(document.createElement('div'), {id: SHEET_ID});
    const style = document.createElement('style');
    style.textContent = pageStyles(pages, paper);
    sheet.append(...pages.map(({node}) => node), style);
    // Phones return from print() at once and read the page later, so it stays until the next job.
    document.getElementById(SHEET_ID)?.remove();
    document.body.append(sheet);
    window.print();
  },
};
