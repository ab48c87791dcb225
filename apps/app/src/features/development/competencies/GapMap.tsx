import type { GapRow } from '@cloud-hr/contract/development';
import type { Levels } from '@cloud-hr/rules/development';
import { router } from 'expo-router';
import { api, usePagedList, useRead } from '#data';
import { personColumns, UnitFilter } from '#features/people';
import {
  BarChart,
  Card,
  Chip,
  type Column,
  DataList,
  EmptyCard,
  NO_VALUE,
  radius,
  Row,
  Section,
  type Series,
  Stack,
  Text,
  useColors,
  useIsWide,
  useUrlParam,
} from '#ui';
import { describeStanding } from './levels';
import { text } from './text';
import { useNoTargets } from './useNoTargets';

const CHARTED = 5;

const chartSeries: Series[] = [{ label: text.peopleBelow, tone: 'accent' }];
const mapKey: Series[] = [
  { label: text.met, tone: 'success' },
  { label: text.toGo(1), tone: 'warning' },
  { label: text.farBelow, tone: 'danger' },
  { label: text.unassessed, tone: 'neutral' },
];

const inWords = ({ actual, target }: Levels) =>
  target === null ? String(actual) : text.actualOfTarget(actual ?? NO_VALUE, target);

function Tile({ levels }: { levels: Levels | undefined }) {
  const { wash } = useColors();
  const tone = levels && describeStanding(levels).tone;
  return (
    <Stack padding={2} style={tone && { backgroundColor: wash[tone], borderRadius: radius.control }}>
      <Text strong variant="small" align="center" color={tone ?? 'muted'}>
        {levels ? inWords(levels) : NO_VALUE}
      </Text>
    </Stack>
  );
}

/** A table has a tile in every cell. A phone's card lists only the competencies that concern the person. */
function competencyColumn({ id, name }: { id: string; name: string }, isWide: boolean): Column<GapRow> {
  const levelsOf = ({ levels }: GapRow) => levels.find(({ competencyId }) => competencyId === id);
  return {
    title: name,
    width: 1.2,
    value(person) {
      const levels = levelsOf(person);
      return levels && inWords(levels);
    },
    tone: (person) => describeStanding(levelsOf(person) ?? { actual: null, target: null }).tone,
    render: isWide ? (person) => <Tile levels={levelsOf(person)} /> : undefined,
  };
}

export function GapMap() {
  const [isWide, noTargets] = [useIsWide(), useNoTargets()];
  const [orgUnitId, setUnit] = useUrlParam('unit');
  const competencies = useRead(api.development.summarizeGaps, { orgUnitId }, { live: true }).data;
  const people = usePagedList(api.development.listGaps, { orgUnitId });
  if (competencies?.length === 0 && !orgUnitId) return <EmptyCard {...noTargets} />;

  const widest = competencies?.filter(({ below }) => below > 0).slice(0, CHARTED) ?? [];
  return (
    <>
      {widest.length > 0 && (
        <Card title={text.widestGaps} subtitle={text.peopleBelow}>
          <BarChart
            layout="rows"
            series={chartSeries}
            bars={widest.map(({ name, below }) => ({ label: name, values: [below] }))}
          />
        </Card>
      )}
      <Section title={text.gapMap} subtitle={text.gapMapHint}>
        <Row wrap gap={1}>
          {mapKey.map((key) => (
            <Chip key={key.tone} {...key} />
          ))}
        </Row>
        <DataList
          searchable
          title={text.gapMap}
          source={people}
          columns={[
            ...personColumns<GapRow>((person) => person),
            ...(competencies ?? []).map((one) => competencyColumn(one, isWide)),
          ]}
          filters={<UnitFilter value={orgUnitId} onChange={setUnit} />}
          isFiltered={orgUnitId !== undefined}
          onOpen={({ id }) => router.push(`/team-development/${id}`)}
          empty={noTargets}
        />
      </Section>
    </>
  );
}
