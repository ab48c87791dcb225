import type { Wording } from '@cloud-hr/rules/text';
import SearchX from 'lucide-react-native/icons/search-x';
import { use, useReducer, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '../content/Text';
import { SearchInput } from '../inputs/SearchInput';
import { Row, Stack } from '../layout/Stack';
import { useIsWide } from '../layout/useIsWide';
import { EmptyCard, type EmptyProps } from '../screen/Empty';
import { FillContext } from '../screen/FillContext';
import { Loaded } from '../screen/Loaded';
import { uiText } from '../text';
import { useSay } from '../theme/Preferences';
import { TOUCH_SIZE } from '../theme/tokens';
import { arrange } from './arrange';
import { Cards } from './Cards';
import type { Column, RowBehaviour } from './columns';
import { ExportMenu } from './exporting';
import { Filters } from './Filters';
import { useLongListAhead } from './LongList';
import { useUrlListView, type ListSource, type ListView } from './source';
import { Table } from './Table';

interface DataListProps<Item> extends Omit<RowBehaviour<Item>, 'columns'> {
  /** Names the table for screen readers, and its export. */
  title: Wording;
  /** For one of several lists on a screen: draws the title as its heading. */
  showsTitle?: boolean;
  source: ListSource<Item>;
  columns: (Column<Item> | false)[];
  empty: EmptyProps;
  searchable?: boolean;
  /** Selects and steppers, beside the search box. */
  filters?: ReactNode;
  /** Whether a filter may be why the list is empty. */
  isFiltered?: boolean;
}

const noMatch: EmptyProps = { icon: SearchX, tone: 'neutral', title: uiText.noMatch, hint: uiText.noMatchHint };

/** The one list: a table on a wide screen and cards on a phone, with search, order, totals and export. */
export function DataList<Item>({
  title,
  showsTitle,
  source,
  columns: given,
  empty,
  searchable,
  filters,
  isFiltered,
  ...row
}: DataListProps<Item>) {
  const [say, isWide, fill] = [useSay(), useIsWide(), use(FillContext)];
  useLongListAhead(fill);
  const urlView = useUrlListView();
  const ownView = useReducer((view: ListView, changes: ListView) => ({ ...view, ...changes }), {});
  const { paged } = source;
  // A screen that scrolls can hold several lists, which must not share one search.
  const view = paged?.view ?? (fill ? urlView : ownView);
  const [{ search }, changeView] = view;

  const sortsOnDevice = !paged || (fill && paged.sortsOnDevice);
  const all = given
    .filter((column) => !!column)
    .map((column, place) => (!sortsOnDevice || (paged && column.sort) ? column : { ...column, sort: String(place) }));
  const arranged = (rows: readonly Item[]) =>
    arrange(rows, all, { ...view[0], search: paged ? undefined : search }, say);
  const items = arranged(source.data ?? []);
  const queryKey = paged?.queryKey ?? JSON.stringify(view[0]);
  const list = { ...row, items, queryKey, columns: all.filter(({ hidden }) => !hidden), loadMore: paged?.loadMore };
  const isNarrowed = Boolean(search) || isFiltered;
  const nothing = <EmptyCard {...(isNarrowed ? noMatch : empty)} />;
  const hasExport = items.length > 0 && (isWide || searchable);
  const hasToolbar = showsTitle || searchable || (isWide && Boolean(filters));
  const exporting = hasExport && (
    <Row style={{ marginLeft: 'auto' }}>
      {isWide && (
        <Text variant="small" color="muted">
          {paged?.totalIsCapped ? uiText.rowCountOver(paged.total) : uiText.rowCount(paged?.total ?? items.length)}
        </Text>
      )}
      <ExportMenu title={title} columns={all} loadAll={async () => (paged ? arranged(await paged.loadAll()) : items)} />
    </Row>
  );

  return (
    <Stack gap={hasToolbar || !isWide ? 3 : 0} grow={fill}>
      {hasToolbar && (
        <Row align="flex-start">
          <Row grow wrap={isWide} style={{ minHeight: TOUCH_SIZE }}>
            {showsTitle && (
              <Text variant="heading" headingLevel={2}>
                {title}
              </Text>
            )}
            {searchable && (
              <View style={isWide ? { flexBasis: 120, flexGrow: 1, maxWidth: 280 } : { flex: 1 }}>
                <SearchInput initial={search} onSearch={(typed) => changeView({ search: typed })} />
              </View>
            )}
            {isWide && <Filters>{filters}</Filters>}
          </Row>
          {exporting}
        </Row>
      )}
      {!isWide && filters ? <Filters>{filters}</Filters> : null}
      <Loaded query={source}>
        {() => {
          if (items.length === 0) return fill ? <ScrollView tabIndex={0}>{nothing}</ScrollView> : nothing;
          return isWide ? <Table {...list} title={title} view={view} /> : <Cards {...list} />;
        }}
      </Loaded>
      {!hasToolbar && exporting}
    </Stack>
  );
}
