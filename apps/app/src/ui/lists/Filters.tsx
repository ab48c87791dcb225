import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { ToolbarContext } from '../inputs/input';
import { Select } from '../inputs/Select';
import { Row } from '../layout/Stack';
import { useIsWide } from '../layout/useIsWide';

/** A browser makes a select as wide as its longest option, which would give each a line of its own. */
const widthOf = (filter: ReactNode) => (isValidElement(filter) && filter.type === Select ? 150 : 'auto');

/** A list's filters. On a phone they wrap, and share the width of each line. */
export function Filters({ children }: PropsWithChildren) {
  if (useIsWide()) return <ToolbarContext value>{children}</ToolbarContext>;
  const each =
    isValidElement<PropsWithChildren>(children) && children.type === Fragment ? children.props.children : children;
  return (
    <ToolbarContext value>
      <Row wrap>
        {Children.map(
          each,
          (filter) =>
            filter && <View style={{ flexGrow: 1, flexBasis: widthOf(filter), maxWidth: '100%' }}>{filter}</View>,
        )}
      </Row>
    </ToolbarContext>
  );
}
