import { locationLabels, type WorkLocation } from '@cloud-hr/contract/companies';
import { covers } from '@cloud-hr/rules/time';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Plus from 'lucide-react-native/icons/plus';
import { api, useAction, useCompany, useRead } from '#data';
import { commonText, DataList, deleteAction, editAction, Screen, Tabs, useEditor, useTabs, type Column } from '#ui';
import { LocationDialog } from './LocationDialog';
import { MinimumWageNotice } from './MinimumWageNotice';
import { MinimumWages } from './MinimumWages';
import { text } from './text';

const saysHeadOffice = ({ name }: WorkLocation) => Object.values(text.headOffice).includes(name);

const columns: Column<WorkLocation>[] = [
  {
    title: locationLabels.name,
    value: ({ name }) => name,
    detail: (place) => (place.isHeadOffice && !saysHeadOffice(place) ? text.headOffice : null),
  },
  { title: locationLabels.regionName, value: ({ regionName }) => regionName, width: 1.5 },
  { title: locationLabels.timeZone, value: ({ timeZone }) => timeZone, tone: () => 'neutral', onPhone: 'aside' },
  { title: locationLabels.nitku, value: ({ nitku }) => nitku, width: 2.3, onPhone: 'hidden' },
];

export function LocationsScreen() {
  const { can, today } = useCompany();
  const tabs = useTabs({ locations: can('company.manage') && text.locations, wages: text.wages });
  const places = useRead(api.companies.listLocations, {});
  const wages = useRead(api.companies.listMinimumWages, {}).data;
  const editor = useEditor(places.data);
  const remove = useAction(api.companies.deleteLocation, { done: commonText.deleted });

  const wageAt = ({ id }: WorkLocation) =>
    wages?.find(({ locationId }) => locationId === id)?.wages.find((wage) => covers(wage, today))?.amount;
  const actionsFor = (place: WorkLocation) => [
    editAction(() => editor.edit(place)),
    !place.isHeadOffice &&
      deleteAction(place.name, text.deleteEffect, (question) => remove.run({ id: place.id }, question)),
  ];

  return (
    <Screen
      title={text.title}
      back="/settings"
      action={tabs.current === 'locations' && { label: text.add, icon: Plus, onPress: editor.add }}
    >
      <Tabs {...tabs} />
      {tabs.current === 'wages' ? (
        <MinimumWages />
      ) : (
        <>
          <MinimumWageNotice />
          <DataList
            title={text.title}
            source={places}
            columns={[...columns, { title: text.wage, value: wageAt, kind: 'money' }]}
            onOpen={editor.edit}
            actions={actionsFor}
            empty={{ icon: MapPinned, title: commonText.none }}
          />
        </>
      )}
      {editor.isOpen && <LocationDialog place={editor.item} onClose={editor.close} />}
    </Screen>
  );
}
