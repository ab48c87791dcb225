import { View } from 'react-native';
import { Menu } from '../actions/Menu';
import { Touchable } from '../actions/Touchable';
import { Avatar } from '../content/Avatar';
import { Text } from '../content/Text';
import { Row, Stack } from '../layout/Stack';
import { useCardStyle } from '../layout/useCardStyle';
import { useSay } from '../theme/Preferences';
import { space } from '../theme/tokens';
import { Cell, contentOf } from './Cell';
import { formatCell, type RowBehaviour } from './columns';
import { Rows, type Listed } from './Rows';

function ItemCard<Item>({
  item,
  columns: [heading, ...columns],
  onOpen,
  actions,
}: RowBehaviour<Item> & { item: Item }) {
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
    <View style={[useCardStyle(), { marginBottom: space(2) }]}>
      {onOpen ? <Touchable onPress={() => onOpen(item)}>{content}</Touchable> : content}
      <View style={{ position: 'absolute', top: 0, right: 0 }}>
        <Menu subject={formatCell(heading?.value(item), heading?.kind)} actions={offered} />
      </View>
    </View>
  );
}

export function Cards<Item>({ items, queryKey, loadMore, ...row }: RowBehaviour<Item> & Listed<Item>) {
  return (
    <Rows role="group" items={items} queryKey={queryKey} loadMore={loadMore}>
      {(item) => <ItemCard {...row} item={item} />}
    </Rows>
  );
}
