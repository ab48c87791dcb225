import { ratingLabels } from '@cloud-hr/contract/appraisal';
import { formatScore, ratings } from '@cloud-hr/rules/appraisal';
import { joinWordings, type Phrase, type Wording } from '@cloud-hr/rules/text';
import { BarChart, Card, type Series } from '#ui';
import { text } from './text';

const series: Series[] = [{ label: text.people, tone: 'accent' }];

export const describeAverage = (average: number | null): Phrase =>
  average === null ? text.noScores : text.average(formatScore(average));

export function DistributionCard({ bands, ...heading }: { title: Wording; subtitle: Wording; bands: number[] }) {
  return (
    <Card {...heading} style={{ flexGrow: 1 }}>
      <BarChart
        series={series}
        bars={ratings.map((rating, n) => ({
          label: joinWordings([String(rating), ratingLabels[rating]], '\n'),
          values: [bands[n] ?? 0],
        }))}
      />
    </Card>
  );
}
