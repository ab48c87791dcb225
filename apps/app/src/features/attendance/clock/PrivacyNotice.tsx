import { privacyNotice, type ClockState } from '@cloud-hr/contract/attendance';
import { keysOf } from '@cloud-hr/rules/lists';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScanFace from 'lucide-react-native/icons/scan-face';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Icon, Row, Stack, Text } from '#ui';
import { text } from './text';

const icons = { data: MapPin, purpose: ScanFace, retention: CalendarClock, rights: ShieldCheck };

export function PrivacyNotice({ retentionDays }: ClockState) {
  const notice = privacyNotice(retentionDays);
  return keysOf(notice).map((part) => (
    <Row key={part} gap={3} align="flex-start">
      <Icon icon={icons[part]} color="accent" />
      <Stack grow gap={0}>
        <Text strong>{text.consent.headings[part]}</Text>
        <Text variant="small" color="muted">
          {notice[part]}
        </Text>
      </Stack>
    </Row>
  ));
}
