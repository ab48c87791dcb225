import type { FlashListRef } from '@shopify/flash-list';
import { Fragment, use, useEffect, useRef, useState, type ReactElement } from 'react';
import { RefreshControl, ScrollView, View, type Role } from 'react-native';
import { Button } from '../actions/Button';
import { FillContext } from '../screen/FillContext';
import { usePullToRefresh } from '../screen/refreshing';
import { uiText } from '../text';
import { LongList } from './LongList';

const FIRST_ROWS = 20;
const ROWS_AT_A_TIME = 50;

/** How far past the view rows are drawn. This is FlashList's default on a phone, and half of that on the web. */
const DRAW_DISTANCE = 250;

export interface Listed<Item> {
  items: readonly Item[];
  /** A new search, filter or order starts again from the top. */
  queryKey: string;
  loadMore?(): void;
}

interface RowsProps<Item> extends Listed<Item> {
  role: Extract<Role, 'rowgroup' | 'group'>;
  /** Takes no more height than its rows need, which a list that draws only some of them cannot know. */
  isShort?: boolean;
  children(item: Item): ReactElement;
}

/** On a filled screen only the rows in view are drawn. On a scrolling one they come a batch at a time. */
export function Rows<Item>({ role, items, queryKey, isShort, loadMore, children }: RowsProps<Item>) {
  const pullToRefresh = usePullToRefresh();
  const [asked, setAsked] = useState(0);
  // A list that needs Show more anyway starts short, since most of it is out of view.
  const count = Math.max(asked, loadMore || items.length > ROWS_AT_A_TIME ? FIRST_ROWS : ROWS_AT_A_TIME);
  const fill = use(FillContext);
  const rowsUpTo = (end: number) => items.slice(0, end).map((item, n) => <Fragment key={n}>{children(item)}</Fragment>);

  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [queryKey]);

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
        ref={list}
        role={role}
        tabIndex={0}
        data={items}
        renderItem={({ item }) => children(item)}
        drawDistance={DRAW_DISTANCE}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    );
  }

  function showMore() {
    const next = count + ROWS_AT_A_TIME;
    setAsked(next);
    if (items.length < next) loadMore?.();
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
