import { workPlanLabels, type Audience, type WorkPlan } from '@cloud-hr/contract/attendance';
import { siteRadiusM, workModeLabels } from '@cloud-hr/rules/attendance';
import { weekdayName } from '@cloud-hr/rules/time';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { api, useCompany, useOperationForm, useRead } from '#data';
import { PeopleField, peopleText, PersonRow, UnitField } from '#features/people';
import {
  Checkbox,
  CheckboxGroupField,
  Choice,
  Columns,
  commonText,
  DateRangeFields,
  Divider,
  FormDialog,
  optionsFrom,
  SelectField,
  Text,
  useOverlays,
  type Form,
} from '#ui';
import { PointFields } from './PointFields';
import { text } from './text';

const words = text.modes;
const weekdays = [1, 2, 3, 4, 5, 6, 7].map((value) => ({ value, label: weekdayName(value) }));

/** With a `plan` it is about that one person. Without, it asks whom it is for. */
interface AssignDialogProps {
  plan?: WorkPlan;
  onClose(): void;
}

function AudienceFields<Values extends Partial<Audience>>({ plan, ...props }: { plan?: WorkPlan; form: Form<Values> }) {
  // The form's types cannot find field names in a type parameter.
  const form = props.form as unknown as Form<Audience>;
  const [kind, setKind] = useState<keyof typeof words.audiences>('people');
  if (plan) return <PersonRow person={plan.employee} />;

  function choose(next: typeof kind) {
    setKind(next);
    form.setValue('employeeIds', []);
    form.setValue('orgUnitId', null);
    form.setValue('everyone', next === 'everyone');
  }

  return (
    <>
      <Choice label={words.who} options={optionsFrom(words.audiences)} value={kind} onChange={choose} />
      {kind === 'people' && <PeopleField form={form} name="employeeIds" label={peopleText.employee} />}
      {kind === 'unit' && <UnitField form={form} name="orgUnitId" label={peopleText.unit} hint={words.unitHint} />}
      <Divider />
    </>
  );
}

function useAssigned(onClose: () => void) {
  const { toast } = useOverlays();
  return ({ people }: { people: number }) => {
    toast({ message: words.assigned(people) });
    onClose();
  };
}

export function WeeklyPlanDialog({ plan, onClose }: AssignDialogProps) {
  const sites = (useRead(api.attendance.listSites, {}).data ?? []).map(({ id, name }) => ({ value: id, label: name }));
  const form = useOperationForm(api.attendance.assignWorkPlan, {
    values: plan
      ? { employeeIds: [plan.employee.id], homeWeekdays: plan.homeWeekdays, siteIds: plan.sites.map(({ id }) => id) }
      : { homeWeekdays: [] },
    onDone: useAssigned(onClose),
  });
  const [homeWeekdays, siteIds] = useWatch({ control: form.control, name: ['homeWeekdays', 'siteIds'] });
  const switchOf = (name: 'homeWeekdays' | 'siteIds') => (isOn: boolean) => form.setValue(name, isOn ? [] : null);
  return (
    <FormDialog form={form} title={words.weekly} onClose={onClose}>
      <AudienceFields form={form} plan={plan} />
      <Columns minWidth={200}>
        <>
          {!plan && (
            <Checkbox label={words.changePattern} value={Boolean(homeWeekdays)} onChange={switchOf('homeWeekdays')} />
          )}
          {homeWeekdays && (
            <CheckboxGroupField
              form={form}
              name="homeWeekdays"
              label={workPlanLabels.homeWeekdays}
              hint={words.patternHint}
              options={weekdays}
            />
          )}
        </>
        {sites.length > 0 && (
          <>
            {!plan && <Checkbox label={words.changeSites} value={Boolean(siteIds)} onChange={switchOf('siteIds')} />}
            {siteIds && (
              <CheckboxGroupField
                form={form}
                name="siteIds"
                label={workPlanLabels.sites}
                hint={words.sitesHint}
                options={sites}
              />
            )}
          </>
        )}
      </Columns>
    </FormDialog>
  );
}

export function DatedModeDialog({ plan, onClose }: AssignDialogProps) {
  const { today } = useCompany();
  const form = useOperationForm(api.attendance.assignWorkMode, {
    values: { employeeIds: plan ? [plan.employee.id] : [], from: today, to: today, mode: 'WFH' },
    onDone: useAssigned(onClose),
  });
  return (
    <FormDialog form={form} title={words.dated} onClose={onClose}>
      <AudienceFields form={form} plan={plan} />
      <DateRangeFields form={form} />
      <SelectField
        form={form}
        name="mode"
        label={workPlanLabels.mode}
        blank={workPlanLabels.usualMode}
        options={optionsFrom(workModeLabels)}
      />
    </FormDialog>
  );
}

export function HomePointDialog({ plan: { employee, home }, onClose }: Required<AssignDialogProps>) {
  const form = useOperationForm(api.attendance.setHomePoint, {
    values: { employeeId: employee.id, ...home },
    done: commonText.saved,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={workPlanLabels.home} onClose={onClose}>
      <PersonRow person={employee} />
      <Text color="muted">{words.homeHint}</Text>
      <PointFields form={form} radiusM={siteRadiusM.usual} />
    </FormDialog>
  );
}
