import { View, type ViewStyle } from 'react-native';
import { Menu } from '../actions/Menu';
import { Touchable } from '../actions/Touchable';
import { Avatar } from '../content/Avatar';
import { Text } from '../content/Text';
import { Row, Stack } from '../layout/Stack';
import { useCardStyle } from '../layout/useCardStyle';
import { commonText } from '../text';
import { useColors, useSay } from '../theme/Preferences';
import { space } from '../theme/tokens';
import { Cell, contentOf } from './Cell';
import { formatCell, totalOf, type Column, type RowBehaviour } from './columns';
import { Rows, type Listed } from './Rows';

function ItemCard<Item>({
  item,
  columns: [heading, ...columns],
  onOpen,
  actions,
  style,
}: RowBehaviour<Item> & { item: Item; style?: ViewStyle }) {
  const say = useSay();
  const filled = columns.filter(({ value }) => (value(item) ?? null) !== null);
  const offered = actions?.(item).filter(Boolean) ?? [];
  const content = (
    <Stack gap={1} padding={3}>
      <Row gap={3} align="flex-start" style={offered.length > 0 && { paddingRight: space(8) }}>
        {heading?.avatar && <Avatar name={heading.avatar(item)} />}
        <Stack grow gap={0}>
          {heading && <Cell {...contentOf(heading, item, say)} strong />}
        </Stack>
        <Stack gap={1} align="flex-end" style={{ maxWidth: '55%' }}>
          {filled.map(
            (column, n) =>
              column.onPhone === 'aside' && <Cell key={n} {...contentOf(column, item, say)} strong align="right" />,
          )}
        </Stack>
      </Row>
      {filled.map(
        (column, n) =>
          !column.onPhone && (
            <Row key={n} gap={3} align="baseline">
              <Stack style={{ maxWidth: '60%' }}>
                <Text variant="small" color="muted">
                  {column.title}
                </Text>
              </Stack>
              <Stack grow gap={0} align="flex-end">
                <Cell {...contentOf(column, item, say)} align="right" />
              </Stack>
            </Row>
          ),
      )}
    </Stack>
  );
  return (
    <View style={[useCardStyle(), { marginBottom: space(2) }, style]}>
      {onOpen ? <Touchable onPress={() => onOpen(item)}>{content}</Touchable> : content}
      <View style={{ position: 'absolute', top: 0, right: 0 }}>
        <Menu subject={formatCell(heading?.value(item), heading?.kind)} actions={offered} />
      </View>
    </View>
  );
}

/** A table's last row. It comes first, since a long list of cards has no end in view. */
function Totals<Item>({ items, columns }: { items: readonly Item[]; columns: Column<Item>[] }) {
  const backgroundColor = useColors().wash.neutral;
  const sums = columns
    .filter(({ total, onPhone }) => total !== undefined && onPhone !== 'hidden')
    .map((column) => ({
      title: column.title,
      kind: column.kind,
      onPhone: column.onPhone,
      value: () => totalOf(column, items),
    }));
  const heading = { title: commonText.total, value: () => commonText.total };
  return sums.length > 0 && <ItemCard item={null} columns={[heading, ...sums]} style={{ backgroundColor }} />;
}

export function Cards<Item>({ items, queryKey, loadMore, ...row }: RowBehaviour<Item> & Listed<Item>) {
  return (
    <Rows role="group" items={items} queryKey={queryKey} loadMore={loadMore}>
      {(item) => (
        <>
          {item === items[0] && items.length > 1 && <Totals items={items} columns={row.columns} />}
          <ItemCard {...row} item={item} />
        </>
      )}
    </Rows>
  );
}
