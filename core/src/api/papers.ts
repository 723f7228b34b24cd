const PDF = 'application/pdf';

/** The files that an organiser can fetch under `/classes/:id/` and `/events/:id/`. */
export const PAPERS = {
  'results.pdf': { type: PDF, summary: 'Results to print, as they stand' },
  'results.xlsx': {
    type: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    summary: 'Results as a workbook',
  },
  'results.csv': { type: 'text/csv', summary: 'Results as CSV' },
  'score-sheets.pdf': { type: PDF, summary: "Every rider's published score sheets" },
  'blank-sheets.pdf': { type: PDF, summary: 'A named blank sheet for each ride and judge' },
} as const;
export type PaperFile = keyof typeof PAPERS;
