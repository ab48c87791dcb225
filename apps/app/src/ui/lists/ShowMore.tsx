import { Button } from '../actions/Button';
import { uiText } from '../text';
import type { ListSource } from './source';

/** Ends a paged list that is drawn without `DataList`. Nothing once the last page is in. */
export function ShowMore({ source }: { source: ListSource<unknown> }) {
  const loadMore = source.paged?.loadMore;
  return loadMore ? <Button variant="plain" label={uiText.showMore} onPress={loadMore} /> : null;
}
