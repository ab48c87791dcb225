import { Children, type ReactNode } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { useColors } from '../theme/Preferences';
import { space } from '../theme/tokens';

interface StackProps extends ViewProps {
  /** In steps of the grid, as is `padding`. */
  gap?: number;
  padding?: number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Stack({ gap = 4, padding = 0, align, justify, grow, style, ...props }: StackProps) {
  const layout = { gap: space(gap), padding: space(padding), alignItems: align, justifyContent: justify };
  return <View {...props} style={[layout, grow && { flex: 1 }, style]} />;
}

export function Row({ gap = 2, align = 'center', wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return (
    <Stack {...props} gap={gap} align={align} style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]} />
  );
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
