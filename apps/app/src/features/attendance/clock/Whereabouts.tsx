import { isLowAccuracy, matchGeofence } from '@cloud-hr/rules/attendance';
import { joinWordings } from '@cloud-hr/rules/text';
import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { api, useAction } from '#data';
import type { Fix } from '#services';
import { Button, Card, commonText, ListRow, Text } from '#ui';
import { describeDistance, formatDistance, formatPoint } from '../describe';
import { SiteMap } from '../map/SiteMap';
import type { Workday } from '../useWorkday';
import { text } from './text';

const words = text.location;

const standings = {
  inside: { icon: MapPinCheck, tone: 'success', title: words.inside },
  outside: { icon: MapPinOff, tone: 'warning', title: words.outside },
} as const;

function SetHomeButton({ lat, lng }: Fix) {
  const { run, busy } = useAction(api.attendance.setOwnHomePoint, { done: commonText.saved });
  return (
    <Button icon={House} label={words.setHome} busy={busy} onPress={() => run({ lat, lng }, words.setHomeQuestion)} />
  );
}

/** The live distance is only a preview: the server measures it again. */
export function Standing({ fix, workday: { mode, places } }: { fix?: Fix; workday: Workday }) {
  if (!fix) return <ListRow icon={LocateFixed} tone="neutral" title={words.searching} />;
  const match = matchGeofence(fix, places);
  const isRough = isLowAccuracy(fix.accuracyM);
  const roughness = isRough && fix.accuracyM !== null && words.rough(formatDistance(fix.accuracyM));
  return (
    <>
      {match ? (
        <ListRow
          {...standings[match.withinArea ? 'inside' : 'outside']}
          detail={describeDistance(match.distanceM, match.fence.name)}
        />
      ) : (
        <ListRow icon={MapPin} title={words.found} detail={formatPoint(fix)} />
      )}
      {(isRough || match?.withinArea === false) && (
        <Text variant="small" color="warning">
          {joinWordings([roughness, words.willBeReviewed], ' ')}
        </Text>
      )}
      {!match && mode === 'WFH' && !isRough && <SetHomeButton {...fix} />}
    </>
  );
}

export function AreaCard({ fix, workday }: { fix: Fix; workday: Workday }) {
  return (
    <Card padding={2}>
      <SiteMap fence={matchGeofence(fix, workday.places)?.fence ?? null} position={fix} />
    </Card>
  );
}
