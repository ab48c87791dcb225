import type { Texts, Wording } from '@cloud-hr/rules/text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScanFace from 'lucide-react-native/icons/scan-face';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { Card, ListRow, space, Stack, Text, useColors, useSay, type Glyph } from '#ui';

const text = {
  promise: { id: 'Dari absen pagi sampai bukti potong.', en: 'From the morning clock to the tax slip.' },
  scope: {
    id: 'Karyawan, kehadiran, gaji, dan pajak untuk satu perusahaan atau seluruh grup.',
    en: 'People, attendance, pay and tax, for one company or a whole group.',
  },
} satisfies Texts;

const steps: { icon: Glyph; title: Wording; detail: Wording }[] = [
  {
    icon: ScanFace,
    title: { id: 'Absen dari ponsel', en: 'Clock from your phone' },
    detail: {
      id: 'Dengan lokasi dan swafoto, juga tanpa sinyal',
      en: 'With location and a selfie, even with no signal',
    },
  },
  {
    icon: TreePalm,
    title: { id: 'Cuti, lembur, dan dinas luar', en: 'Leave, overtime and trips' },
    detail: { id: 'Diajukan dan disetujui di satu tempat', en: 'Asked for and approved in one place' },
  },
  {
    icon: ReceiptText,
    title: { id: 'Gaji yang jelas hitungannya', en: 'Pay that explains itself' },
    detail: { id: 'Sampai ke BPJS, THR, dan PPh 21', en: 'Down to BPJS, THR and PPh 21' },
  },
];

/** Says what the product is, beside the ways in on a wide screen. */
export function Showcase() {
  return (
    <Stack
      grow
      role="complementary"
      aria-label={useSay()(text.promise)}
      align="center"
      justify="center"
      padding={10}
      style={{ backgroundColor: useColors().wash.accent }}
    >
      <Stack gap={8} style={{ maxWidth: 460 }}>
        <Stack gap={3}>
          <Text variant="display" color="accent">
            {text.promise}
          </Text>
          <Text color="neutral">{text.scope}</Text>
        </Stack>
        <Stack gap={3}>
          {steps.map((step, place) => (
            <Card key={place} padding={3} style={{ marginLeft: space(place * 6), marginRight: space(12 - place * 6) }}>
              <ListRow {...step} />
            </Card>
          ))}
        </Stack>
      </Stack>
    </Stack>
  );
}
