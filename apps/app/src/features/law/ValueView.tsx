import { gridsOf, showFigure, type Figure, type Grid, type Layout } from '@cloud-hr/contract/law';
import { commonText, FigureTable, Stack, Text } from '#ui';

function GridView({ grid: { label, lines }, figures }: { grid: Grid; figures: Figure[] }) {
  const hasLabels = lines.some((line) => line.label);
  return (
    <Stack gap={1}>
      {label !== undefined && <Text strong>{label}</Text>}
      <FigureTable
        headings={[...(hasLabels ? [commonText.reason] : []), ...figures.map((figure) => figure.label)]}
        rows={lines.map((line) => ({
          cells: [
            ...(line.label ? [line.label] : []),
            ...figures.map((figure) => showFigure(figure, line.values[figure.key])),
          ],
        }))}
      />
    </Stack>
  );
}

export function ValueView({ layout, value }: { layout: Layout; value: unknown }) {
  const { shape, figures } = layout;
  const grids = gridsOf(layout, value);
  const shown = (figure: Figure) => showFigure(figure, grids[0]?.lines[0]?.values[figure.key]);
  if (shape === 'single') return <Text variant="title">{figures.map(shown)[0] ?? ''}</Text>;
  if (shape === 'object')
    return <FigureTable rows={figures.map((figure) => ({ cells: [figure.label, shown(figure)] }))} />;
  return grids.map((grid, n) => <GridView key={n} grid={grid} figures={figures} />);
}
