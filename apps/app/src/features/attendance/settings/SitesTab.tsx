import { siteLabels, type Site } from '@cloud-hr/contract/attendance';
import { siteRadiusM } from '@cloud-hr/rules/attendance';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useWatch } from 'react-hook-form';
import { api, useAction, useOperationForm, useRead } from '#data';
import {
  commonText,
  DataList,
  deleteAction,
  editAction,
  FormDialog,
  NumberField,
  TextField,
  useEditor,
  type Column,
} from '#ui';
import { formatPoint } from '../describe';
import { PointFields } from './PointFields';
import { text } from './text';

const words = text.sites;

const columns: Column<Site>[] = [
  { title: siteLabels.name, value: ({ name }) => name },
  { title: words.coordinates, value: formatPoint, width: 2 },
  { title: siteLabels.radiusM, value: ({ radiusM }) => radiusM, kind: 'number' },
];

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
      <TextField form={form} name="name" label={siteLabels.name} autoFocus />
      <NumberField form={form} name="radiusM" label={siteLabels.radiusM} hint={words.radiusHint} />
      <PointFields offersMyLocation form={form} radiusM={isDrawable ? radiusM : siteRadiusM.usual} />
    </FormDialog>
  );
}

export function SitesTab() {
  const sites = useRead(api.attendance.listSites, {});
  const editor = useEditor(sites.data);
  const remove = useAction(api.attendance.deleteSite, { done: commonText.deleted });
  const actionsFor = (site: Site) => [
    editAction(() => editor.edit(site)),
    deleteAction(site.name, words.deleteEffect, (question) => remove.run({ id: site.id }, question)),
  ];
  return (
    <>
      <DataList
        title={words.tab}
        source={sites}
        columns={columns}
        onOpen={editor.edit}
        actions={actionsFor}
        empty={{
          icon: MapPin,
          title: words.none,
          hint: words.noneHint,
          action: { label: words.createFirst, onPress: editor.add },
        }}
      />
      {editor.isOpen && <SiteDialog site={editor.item} onClose={editor.close} />}
    </>
  );
}
