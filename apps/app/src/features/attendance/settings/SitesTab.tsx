import { siteLabels, type Site } from '@cloud-hr/contract/attendance';
import MapPin from 'lucide-react-native/icons/map-pin';
import { api, useAction, useRead } from '#data';
import { commonText, DataList, deleteAction, editAction, useEditor, type Column } from '#ui';
import { formatPoint } from '../describe';
import { SiteDialog } from './SiteDialog';
import { text } from './text';

const words = text.sites;

const columns: Column<Site>[] = [
  { title: siteLabels.name, value: ({ name }) => name },
  { title: words.coordinates, value: formatPoint, width: 2 },
  { title: siteLabels.radiusM, value: ({ radiusM }) => radiusM, kind: 'number' },
];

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
