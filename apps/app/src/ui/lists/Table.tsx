import { sum } from '@cloud-hr/rules/lists';
import type { Wording } from '@cloud-hr/rules/text';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { use } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { Menu } from '../actions/Menu';
import { Touchable } from '../actions/Touchable';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Row } from '../layout/Stack';
import { useCardStyle } from '../layout/useCardStyle';
import { FillContext } from '../screen/FillContext';
import { commonText, uiText } from '../text';
import { useColors, useSay } from '../theme/Preferences';
import { space, TOUCH_SIZE } from '../theme/tokens';
import { Cell } from './Cell';
import { formatCell, isNumeric, totalOf, type Column, type RowBehaviour } from './columns';
import { Rows } from './Rows';
import type { ListViewState } from './source';

/** Below this many pixels per unit of width, the table scrolls sideways. */
const MIN_UNIT_WIDTH = 104;

const widthOf = (column: Column<never>, place: number) =>
  column.width ?? (place === 0 ? 2 : column.kind === 'money' ? 1.4 : 1);

const rowStyle: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  minHeight: TOUCH_SIZE,
  paddingHorizontal: space(2),
};

function cellStyle(column: Column<never>, place: number): ViewStyle {
  return { flex: widthOf(column, place), padding: space(2), ...(isNumeric(column) && { alignItems: 'flex-end' }) };
}

function Heading({
  column,
  place,
  view: [view, changeView],
}: {
  column: Column<never>;
  place: number;
  view: ListViewState;
}) {
  const order = column.sort !== undefined && column.sort === view.sort ? (view.order ?? 'asc') : undefined;
  const title = (
    <Row gap={1}>
      <Text variant="small" strong color="muted" align={isNumeric(column) ? 'right' : undefined}>
        {column.title}
      </Text>
      {order && <Icon icon={order === 'asc' ? ArrowUp : ArrowDown} size={14} />}
    </Row>
  );
  return (
    <View role="columnheader" aria-sort={order && `${order}ending`} style={cellStyle(column, place)}>
      {column.sort === undefined ? (
        title
      ) : (
        <Touchable
          style={{ maxWidth: '100%', minHeight: space(6), justifyContent: 'center' }}
          onPress={() => changeView({ sort: column.sort, order: order === 'asc' ? 'desc' : 'asc' })}
        >
          {title}
        </Touchable>
      )}
    </View>
  );
}

function TableRow<Item>({ item, columns, onOpen, actions }: RowBehaviour<Item> & { item: Item }) {
  const say = useSay();
  const style = [rowStyle, { minHeight: space(13), borderTopWidth: 1, borderColor: useColors().line }];
  const cells = (
    <>
      {columns.map((column, place) => (
        <View key={place} role="cell" style={cellStyle(column, place)}>
          <Cell column={column} item={item} strong={place === 0} align={isNumeric(column) ? 'right' : undefined} />
        </View>
      ))}
      {actions && (
        <View role="cell" style={{ width: TOUCH_SIZE }}>
          <Menu
            label={uiText.actionsFor(say(formatCell(columns[0]?.value(item), columns[0]?.kind)))}
            actions={actions(item)}
          />
        </View>
      )}
    </>
  );
  return onOpen ? (
    <Touchable role="row" style={style} onPress={() => onOpen(item)}>
      {cells}
    </Touchable>
  ) : (
    <View role="row" style={style}>
      {cells}
    </View>
  );
}

interface TableProps<Item> extends RowBehaviour<Item> {
  title: Wording;
  items: readonly Item[];
  view: ListViewState;
  loadMore?(): void;
}

export function Table<Item>({ title, items, view, loadMore, ...row }: TableProps<Item>) {
  const { columns, actions } = row;
  const fill = use(FillContext) && { flex: 1 };
  const band = [
    rowStyle,
    { backgroundColor: useColors().wash.neutral },
    actions && { paddingRight: TOUCH_SIZE + space(2) },
  ];
  const totals = columns.map((column) => totalOf(column, items));
  return (
    <View style={[useCardStyle(), fill]}>
      <ScrollView
        horizontal
        tabIndex={0}
        contentContainerStyle={{ width: '100%', minWidth: sum(columns.map(widthOf)) * MIN_UNIT_WIDTH }}
      >
        <View role="table" aria-label={useSay()(title)} style={{ flex: 1 }}>
          <View role="row" style={band}>
            {columns.map((column, place) => (
              <Heading key={place} column={column} place={place} view={view} />
            ))}
          </View>
          <Rows role="rowgroup" items={items} loadMore={loadMore}>
            {(item) => <TableRow {...row} item={item} />}
          </Rows>
          {totals.some((total) => total !== undefined) && (
            <View role="row" style={band}>
              {columns.map((column, place) => (
                <View key={place} role="cell" style={cellStyle(column, place)}>
                  {place === 0 && <Text strong>{commonText.total}</Text>}
                  {totals[place] !== undefined && <Text strong>{formatCell(totals[place], column.kind)}</Text>}
                </View>
              ))}
            </View>
          )}
        </View>
      </ScrollView>
    </View>
  );
}
