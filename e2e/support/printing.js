/** Stands in for the print dialog, and keeps the rows of each page that it is given. */
export const recordPrints = page =>
  page.evaluate(() => {
    window.printedPages = [];
    window.print = () => {
      for (const paper of document.querySelectorAll('#print-sheet > div')) {
        const rows = [...paper.querySelectorAll('[data-testid=paper-row]')];
        window.printedPages.push(
          rows.map(row =>
            [...row.children].map(cell => cell.textContent).join(' '),
          ),
        );
      }
    };
  });

/** For each page printed since `recordPrints`, its rows, such as "2× Soup". */
export const printed = page => page.evaluate(() => window.printedPages);

export const previewRows = page =>
  page
    .getByRole('figure')
    .getByTestId('paper-row')
    .evaluateAll(rows => rows.map(row => row.innerText.replace(/\n+/g, ' ')));
