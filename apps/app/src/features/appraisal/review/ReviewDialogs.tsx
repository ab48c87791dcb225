import { appraisalLabels, type AppraisalRow } from '@cloud-hr/contract/appraisal';
import { bandsAfterChange, formatScore } from '@cloud-hr/rules/appraisal';
import { joinWordings } from '@cloud-hr/rules/text';
import { api, useOperationForm, useRead } from '#data';
import { PersonField, PersonRow } from '#features/people';
import { Columns, commonText, FormDialog, ListRow, Notice, NumberField, TextField } from '#ui';
import { DistributionCard } from './DistributionCard';
import { text } from './text';

interface ReviewDialogProps {
  row: AppraisalRow;
  onClose(): void;
}

export function AdjustDialog({
  row: { id, cycleId, orgUnitId, employee, score, autoScore, adjustReason },
  onClose,
}: ReviewDialogProps) {
  const form = useOperationForm(api.appraisal.adjust, {
    values: { id, adjustedScore: score ?? undefined, adjustReason: adjustReason ?? undefined },
    done: commonText.saved,
    onDone: onClose,
  });
  const cycle = useRead(api.appraisal.getCycle, { id: cycleId }).data;
  const unit = cycle?.units.find((one) => one.id === orgUnitId);
  return (
    <FormDialog wide form={form} title={text.adjust} onClose={onClose}>
      <ListRow
        avatar={employee.fullName}
        title={employee.fullName}
        detail={joinWordings([appraisalLabels.autoScore, autoScore !== null && formatScore(autoScore)], ': ')}
      />
      <Columns minWidth={280}>
        <NumberField form={form} name="adjustedScore" label={appraisalLabels.adjustedScore} hint={text.scoreHint} />
        <TextField
          form={form}
          name="adjustReason"
          label={appraisalLabels.adjustReason}
          hint={text.reasonHint}
          kind="multiline"
        />
      </Columns>
      {cycle && unit && (
        <Columns minWidth={280}>
          <DistributionCard
            title={unit.name}
            subtitle={text.withThisScore}
            bands={bandsAfterChange(unit.bands, score, form.watch('adjustedScore'))}
          />
          <DistributionCard
            title={text.wholeCycle}
            subtitle={text.withThisScore}
            bands={bandsAfterChange(cycle.distribution.bands, score, form.watch('adjustedScore'))}
          />
        </Columns>
      )}
    </FormDialog>
  );
}

export function RaterDialog({ row: { id, employee, raterId }, onClose }: ReviewDialogProps) {
  const form = useOperationForm(api.appraisal.changeRater, {
    values: { id, raterId: raterId ?? undefined },
    done: commonText.saved,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={text.changeRater} onClose={onClose}>
      <PersonRow person={employee} />
      <PersonField form={form} name="raterId" label={appraisalLabels.raterName} />
      {raterId !== null && <Notice tone="warning">{text.changeRaterEffect}</Notice>}
    </FormDialog>
  );
}
