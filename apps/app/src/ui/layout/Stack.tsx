import { Children, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { useColors } from '../theme/Preferences';
import { sharedStyles } from '../theme/sharedStyles';
import { space } from '../theme/tokens';

interface StackProps extends ViewProps {
  ref?: Ref<View>;
  /** In steps of the grid, as is `padding`. */
  gap?: number;
  padding?: number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

const layoutStyle = sharedStyles(
  (
    flexDirection: 'row' | 'column',
    gap: number,
    padding: number,
    alignItems: StackProps['align'],
    justifyContent: StackProps['justify'],
  ) => ({
    flexDirection,
    gap: space(gap),
    padding: space(padding),
    alignItems,
    justifyContent,
  }),
);

const styles = StyleSheet.create({ grow: { flex: 1 }, wrap: { flexWrap: 'wrap' } });

export function Stack({ gap = 4, padding = 0, align, justify, grow, style, ...props }: StackProps) {
  return <View {...props} style={[layoutStyle('column', gap, padding, align, justify), grow && styles.grow, style]} />;
}

type RowProps = StackProps & { wrap?: boolean };

export function Row({ gap = 2, padding = 0, align = 'center', justify, grow, wrap, style, ...props }: RowProps) {
  const layout = layoutStyle('row', gap, padding, align, justify);
  return <View {...props} style={[layout, grow && styles.grow, wrap && styles.wrap, style]} />;
}

/** Equal columns that wrap, so that each is at least `minWidth` wide. */
export function Columns({
  minWidth = 220,
  gap = 4,
  children,
}: {
  minWidth?: number;
  gap?: number;
  children: ReactNode;
}) {
  return (
    <Row wrap gap={gap} align="stretch">
      {Children.map(
        children,
        (child) => child && <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: minWidth }}>{child}</View>,
      )}
    </Row>
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useColors().line }} />;
}
