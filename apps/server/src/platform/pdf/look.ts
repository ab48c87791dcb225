import type { CustomTableLayout, StyleDictionary } from 'pdfmake/interfaces';

export const pdfColors = { ink: '#14211f', muted: '#566562', line: '#dde3e1', accent: '#0b6e66', wash: '#e3f3f0' };

export const styles: StyleDictionary = {
  title: { fontSize: 16, bold: true, color: pdfColors.accent },
  heading: { fontSize: 10, bold: true, margin: [0, 14, 0, 4] },
  muted: { color: pdfColors.muted, fontSize: 8 },
  amount: { alignment: 'right' },
};

export const tableLayouts: Record<string, CustomTableLayout> = {
  plain: {
    defaultBorder: false,
    hLineWidth: () => 0,
    vLineWidth: () => 0,
    paddingLeft: () => 0,
    paddingRight: () => 2,
    paddingTop: () => 1.5,
    paddingBottom: () => 1.5,
  },
  ruled: {
    hLineWidth: (row) => (row === 0 ? 0 : 0.5),
    vLineWidth: () => 0,
    hLineColor: () => pdfColors.line,
    paddingTop: () => 3,
    paddingBottom: () => 3,
  },
};
