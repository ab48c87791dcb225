import type { Geofence, GeoPoint } from '@cloud-hr/rules/attendance';
import type { Texts } from '@cloud-hr/rules/text';
import { getDistance, getRhumbLineBearing } from 'geolib';
import { View } from 'react-native';
import { Circle, Line, radius, Row, Stack, Svg, Text, useColors } from '#ui';
import { formatPoint } from '../describe';

const text = {
  area: (radiusM: number) => ({ id: `Area absen, radius ${radiusM} m`, en: `Clock area, ${radiusM} m radius` }),
  position: { id: 'Posisi', en: 'Position' },
} satisfies Texts;

const [HALF, REACH, SMALLEST] = [56, 46, 9];

/** To scale with north up, except that an area too far away to be seen is drawn larger. */
function layOut(fence: Geofence, position?: GeoPoint | null) {
  const distance = position ? getDistance(fence, position) : 0;
  const scale = REACH / Math.max(distance, fence.radiusM);
  const bearing = position && distance > 0 ? (getRhumbLineBearing(fence, position) * Math.PI) / 180 : 0;
  return {
    r: Math.max(fence.radiusM * scale, SMALLEST),
    x: Math.sin(bearing) * distance * scale,
    y: -Math.cos(bearing) * distance * scale,
  };
}

/** Stands in for the map: the area and the position in it, with their coordinates. */
export function Sketch({ fence, position }: { fence: Geofence; position?: GeoPoint | null }) {
  const { accent, info, card, line, ground, wash } = useColors();
  const { r, x, y } = layOut(fence, position);
  const legend = [
    { color: accent, label: text.area(fence.radiusM), point: fence },
    ...(position ? [{ color: info, label: text.position, point: position }] : []),
  ];
  return (
    <Row gap={3} padding={1} style={{ backgroundColor: ground, borderRadius: radius.control }}>
      <View aria-hidden>
        <Svg width={2 * HALF} height={2 * HALF} viewBox={`${-HALF} ${-HALF} ${2 * HALF} ${2 * HALF}`}>
          {[REACH / 2, REACH].map((ring) => (
            <Circle key={ring} r={ring} fill="none" stroke={line} />
          ))}
          <Circle r={r} fill={wash.accent} stroke={accent} strokeWidth={1.5} />
          {position && <Line x2={x} y2={y} stroke={info} strokeWidth={1.5} strokeDasharray="3 3" />}
          <Circle r={4} fill={accent} />
          {position && <Circle cx={x} cy={y} r={6} fill={info} stroke={card} strokeWidth={2} />}
        </Svg>
      </View>
      <Stack grow gap={2}>
        {legend.map(({ color, label, point }) => (
          <Row key={color} align="flex-start">
            <View style={{ width: 10, height: 10, marginTop: 4, borderRadius: radius.round, backgroundColor: color }} />
            <Stack grow gap={0}>
              <Text variant="small" strong>
                {label}
              </Text>
              <Text variant="small" color="muted" selectable>
                {formatPoint(point)}
              </Text>
            </Stack>
          </Row>
        ))}
      </Stack>
    </Row>
  );
}
