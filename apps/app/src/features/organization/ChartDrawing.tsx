import type { ChartUnit } from '@cloud-hr/contract/organization';
import type { Branch } from '@cloud-hr/rules/organization';
import UserRound from 'lucide-react-native/icons/user-round';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import {
  Avatar,
  commonText,
  Divider,
  Row,
  space,
  Stack,
  Text,
  Touchable,
  useCardStyle,
  useColors,
  useIsWide,
} from '#ui';
import { text } from './text';

interface BranchProps {
  unit: Branch<ChartUnit>;
  onOpen(unit: ChartUnit): void;
}

/** The length of a connecting line, and the space beside each box in a row. */
const [REACH, GUTTER] = [space(5), space(1)];

function Line(place: ViewStyle) {
  return <View style={{ position: 'absolute', backgroundColor: useColors().fieldLine, ...place }} />;
}

function Box({ unit, onOpen }: BranchProps) {
  const { accent } = useColors();
  const { head } = unit;
  return (
    <Touchable
      onPress={() => onOpen(unit)}
      style={[useCardStyle(), useIsWide() && { width: 200 }, unit.depth === 0 && { borderColor: accent }]}
    >
      <Stack gap={2} padding={3}>
        <Stack gap={0}>
          <Text strong>{unit.name}</Text>
          <Text variant="small" color="muted">
            {commonText.people(unit.totalHeadcount)}
          </Text>
        </Stack>
        <Divider />
        <Row>
          {head ? <Avatar name={head.fullName} size={32} /> : <Avatar icon={UserRound} tone="neutral" size={32} />}
          <Stack grow gap={0}>
            {head && (
              <Text variant="small" strong lines={1}>
                {head.fullName}
              </Text>
            )}
            <Text variant="small" color="muted" lines={1}>
              {head?.positionTitle ?? text.noHead}
            </Text>
          </Stack>
        </Row>
      </Stack>
    </Touchable>
  );
}

/** Sub-units hang one below another, which keeps a deep tree narrow. */
function Hanging({ unit, onOpen }: BranchProps) {
  const elbow = REACH * 2;
  const indent = useIsWide() ? REACH : space(3);
  return (
    <View>
      <Box unit={unit} onOpen={onOpen} />
      {unit.children.map((child) => (
        <View key={child.id} style={{ marginLeft: indent, paddingLeft: indent, paddingTop: space(3) }}>
          <Line left={0} top={0} width={1} {...(child === unit.children.at(-1) ? { height: elbow } : { bottom: 0 })} />
          <Line left={0} top={elbow} width={indent} height={1} />
          <Hanging unit={child} onOpen={onOpen} />
        </View>
      ))}
    </View>
  );
}

/** Sub-units stand side by side under their parent. */
function Spread({ unit, onOpen }: BranchProps) {
  const { children } = unit;
  return (
    <Stack gap={0} align="center">
      <Box unit={unit} onOpen={onOpen} />
      {children.length > 0 && <Line position="relative" width={1} height={REACH} />}
      <Row gap={0} align="flex-start">
        {children.map((child) => (
          <View key={child.id} style={{ paddingHorizontal: GUTTER, paddingTop: REACH }}>
            <Line
              top={0}
              height={1}
              left={child === children[0] ? '50%' : 0}
              right={child === children.at(-1) ? '50%' : 0}
            />
            <Line top={0} left="50%" width={1} height={REACH} />
            {children.length === 1 ? <Spread unit={child} onOpen={onOpen} /> : <Hanging unit={child} onOpen={onOpen} />}
          </View>
        ))}
      </Row>
    </Stack>
  );
}

/** A chart that is wider than the screen opens on its top unit. */
function Centred(branch: BranchProps) {
  const strip = useRef<ScrollView>(null);
  const [room, setRoom] = useState(0);
  const [width, setWidth] = useState(0);
  useEffect(() => void strip.current?.scrollTo({ x: Math.max(0, width - room) / 2, animated: false }), [room, width]);
  return (
    <View style={{ maxWidth: '100%' }} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      <ScrollView
        ref={strip}
        horizontal
        contentContainerStyle={{ paddingBottom: space(2) }}
        onContentSizeChange={(next) => setWidth(next)}
      >
        <Spread {...branch} />
      </ScrollView>
    </View>
  );
}

export function ChartDrawing({ tops, onOpen }: { tops: Branch<ChartUnit>[] } & Pick<BranchProps, 'onOpen'>) {
  if (!useIsWide()) return tops.map((unit) => <Hanging key={unit.id} unit={unit} onOpen={onOpen} />);
  return (
    <Row wrap gap={6} align="flex-start" justify="center">
      {tops.map((unit) => (
        <Centred key={unit.id} unit={unit} onOpen={onOpen} />
      ))}
    </Row>
  );
}
