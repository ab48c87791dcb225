import { siteLabels, type Site } from '@cloud-hr/contract/attendance';
import { siteRadiusM } from '@cloud-hr/rules/attendance';
import { useWatch } from 'react-hook-form';
import { api, useOperationForm } from '#data';
import { commonText, FormDialog, NumberField, TextField } from '#ui';
import { PointFields } from './PointFields';
import { text } from './text';

const words = text.sites;

export function SiteDialog({ site, onClose }: { site?: Site; onClose(): void }) {
  const form = useOperationForm(site ? api.attendance.updateSite : api.attendance.createSite, {
    values: site ?? { radiusM: siteRadiusM.usual },
    done: commonText.saved,
    onDone: onClose,
  });
  const radiusM = useWatch({ control: form.control, name: 'radiusM' }) ?? NaN;
  const isDrawable = radiusM > 0 && radiusM <= siteRadiusM.most;
  return (
    <FormDialog form={form} title={site ? words.edit : words.add} onClose={onClose}>
      <TextField form={form} name="name" label={siteLabels.name} />
      <NumberField form={form} name="radiusM" label={siteLabels.radiusM} hint={words.radiusHint} />
      <PointFields offersMyLocation form={form} radiusM={isDrawable ? radiusM : siteRadiusM.usual} />
    </FormDialog>
  );
}
