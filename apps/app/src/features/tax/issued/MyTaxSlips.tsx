import { api, useCompany, useRead } from '#data';
import { Card } from '#ui';
import { SlipRow } from './SlipRow';
import { text } from './text';

/** The reader's own slips, the latest year first. It draws nothing until one is issued. */
export function MyTaxSlips() {
  const slips = useRead(api.tax.listSlips, useCompany().employeeId ? {} : null).data;
  if (!slips?.length) return null;
  return (
    <Card title={text.taxSlips} subtitle={text.hint} gap={1}>
      {slips.map((slip) => (
        <SlipRow key={slip.id} slip={slip} />
      ))}
    </Card>
  );
}
