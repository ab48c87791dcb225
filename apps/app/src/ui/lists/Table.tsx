import { sum } from '@cloud-hr/rules/lists';
import type { Wording } from '@cloud-hr/rules/text';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { memo, use, useState } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { Menu } from '../actions/Menu';
import { Touchable } from '../actions/Touchable';
import { Avatar } from '../content/Avatar';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Row, Stack } from '../layout/Stack';
import { useCardStyle } from '../layout/useCardStyle';
import { FillContext } from '../screen/FillContext';
import { commonText } from '../text';
import { useColors, useSay } from '../theme/Preferences';
import { sharedStyles } from '../theme/sharedStyles';
import { space, TOUCH_SIZE } from '../theme/tokens';
import { Cell, contentOf, type CellProps } from './Cell';
import { formatCell, isNumeric, totalOf, type Column, type RowBehaviour } from './columns';
import { Rows, type Listed } from './Rows';
import type { ListViewState } from './source';
import { fitColumns, leastWidthOf, widthOf } from './widths';

const FEW_ROWS = 15;

const rowStyle: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  minHeight: TOUCH_SIZE,
  paddingHorizontal: space(2),
};

const boxStyle = sharedStyles((flex: number, minWidth: number, isRight: boolean, followsRight: boolean) => ({
  flex,
  minWidth,
  padding: space(2),
  ...(isRight ? { alignItems: 'flex-end' } : followsRight && { marginLeft: space(4) }),
}));

function cellStyle(column: Column<never>, place: number, columns: Column<never>[]): ViewStyle {
  const before = columns[place - 1];
  const followsRight = before !== undefined && isNumeric(before);
  return boxStyle(widthOf(column, place), leastWidthOf(column, place), isNumeric(column), followsRight);
}

function Heading({
  column,
  style,
  view: [view, changeView],
}: {
  column: Column<never>;
  style: ViewStyle;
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
    <View role="columnheader" aria-sort={order && `${order}ending`} style={style}>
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

const TableCell = memo(function TableCell({
  avatar,
  style,
  ...cell
}: CellProps & { avatar?: string; style: ViewStyle }) {
  return (
    <View role="cell" style={style}>
      {avatar === undefined ? (
        <Cell {...cell} />
      ) : (
        <Row gap={3}>
          <Avatar name={avatar} size={space(9)} />
          <Stack grow gap={0}>
            <Cell {...cell} />
          </Stack>
        </Row>
      )}
    </View>
  );
});

function TableRow<Item>({ item, columns, onOpen, actions }: RowBehaviour<Item> & { item: Item }) {
  const say = useSay();
  const style = [rowStyle, { minHeight: space(13), borderTopWidth: 1, borderColor: useColors().line }];
  const cells = (
    <>
      {columns.map((column, place) => (
        <TableCell
          key={place}
          {...contentOf(column, item, say)}
          avatar={column.avatar?.(item)}
          strong={place === 0}
          align={isNumeric(column) ? 'right' : undefined}
          style={cellStyle(column, place, columns)}
        />
      ))}
      {actions && (
        <View role="cell" style={{ width: TOUCH_SIZE }}>
          <Menu subject={formatCell(columns[0]?.value(item), columns[0]?.kind)} actions={actions(item)} />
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

interface TableProps<Item> extends RowBehaviour<Item>, Listed<Item> {
  title: Wording;
  view: ListViewState;
}

export function Table<Item>({ title, items, queryKey, view, loadMore, ...row }: TableProps<Item>) {
  const { actions } = row;
  const [width, setWidth] = useState(Infinity);
  const margins = space(4) + (actions ? TOUCH_SIZE : 0);
  const columns = fitColumns(row.columns, width - margins);
  const isShort = items.length <= FEW_ROWS && !loadMore;
  const fill = use(FillContext) && (isShort ? { flexShrink: 1 } : { flex: 1 });
  const band = [
    rowStyle,
    { backgroundColor: useColors().wash.neutral },
    actions && { paddingRight: TOUCH_SIZE + space(2) },
  ];
  const totals = columns.map((column) => totalOf(column, items));
  return (
    <View style={[useCardStyle(), fill]} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ScrollView
        horizontal
        tabIndex={0}
        contentContainerStyle={{ width: '100%', minWidth: sum(columns.map(leastWidthOf)) + margins }}
      >
        <View role="table" aria-label={useSay()(title)} style={{ flex: 1 }}>
          <View role="row" style={band}>
            {columns.map((column, place) => (
              <Heading key={place} column={column} style={cellStyle(column, place, columns)} view={view} />
            ))}
          </View>
          <Rows role="rowgroup" items={items} queryKey={queryKey} isShort={isShort} loadMore={loadMore}>
            {(item) => <TableRow {...row} columns={columns} item={item} />}
          </Rows>
          {totals.some((total) => total !== undefined) && (
            <View role="row" style={band}>
              {columns.map((column, place) => (
                <View key={place} role="cell" style={cellStyle(column, place, columns)}>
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
