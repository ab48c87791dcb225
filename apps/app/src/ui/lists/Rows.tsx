import { Fragment, use, useState, type ReactElement } from 'react';
import { RefreshControl, ScrollView, View, type Role } from 'react-native';
import { Button } from '../actions/Button';
import { FillContext } from '../screen/FillContext';
import { usePullToRefresh } from '../screen/refreshing';
import { uiText } from '../text';
import { LongList } from './LongList';

const ROWS_AT_A_TIME = 50;

interface RowsProps<Item> {
  role: Extract<Role, 'rowgroup' | 'group'>;
  items: readonly Item[];
  /** Takes no more height than its rows need, which a list that draws only some of them cannot know. */
  isShort?: boolean;
  loadMore?(): void;
  children(item: Item): ReactElement;
}

/** On a filled screen only the rows in view are drawn. On a scrolling one they come fifty at a time. */
export function Rows<Item>({ role, items, isShort, loadMore, children }: RowsProps<Item>) {
  const pullToRefresh = usePullToRefresh();
  const [count, setCount] = useState(ROWS_AT_A_TIME);
  const fill = use(FillContext);
  const rowsUpTo = (end: number) => items.slice(0, end).map((item, n) => <Fragment key={n}>{children(item)}</Fragment>);

  if (fill && isShort) {
    return (
      <ScrollView
        role={role}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={<RefreshControl {...pullToRefresh} />}
      >
        {rowsUpTo(items.length)}
      </ScrollView>
    );
  }

  if (fill) {
    return (
      <LongList
        {...pullToRefresh}
        role={role}
        tabIndex={0}
        data={items}
        renderItem={({ item }) => children(item)}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    );
  }

  function showMore() {
    setCount(count + ROWS_AT_A_TIME);
    if (items.length <= count) loadMore?.();
  }

  const isTable = role === 'rowgroup';
  return (
    <View role={role}>
      {rowsUpTo(count)}
      {(items.length > count || loadMore) && (
        <View role={isTable ? 'row' : undefined}>
          <View role={isTable ? 'cell' : undefined}>
            <Button variant="plain" label={uiText.showMore} onPress={showMore} />
          </View>
        </View>
      )}
    </View>
  );
}
