import { appraisalKindLabels, type Appraisal } from '@cloud-hr/contract/appraisal';
import { router } from 'expo-router';
import { api, RecordScreen, useCompany, useRead } from '#data';
import { Screen, type Action } from '#ui';
import { AppraisalForm } from './AppraisalForm';
import { AppraisalResult } from './AppraisalResult';
import { useReview } from './review/useReview';
import { kindToFillIn, stageOf } from './standing';
import { text } from './text';

/** Takes a rater straight on to the next person they have to appraise. */
function useNextToRate({ id, raterId }: Appraisal): Action | undefined {
  const isRater = useCompany().employeeId === raterId;
  const tasks = useRead(api.appraisal.listTasks, isRater ? {} : null).data;
  const next = tasks?.find(({ kind, appraisalId }) => kind === 'manager' && appraisalId !== id);
  return next && { label: text.next(next.fullName), onPress: () => router.replace(`/appraisals/${next.appraisalId}`) };
}

function AppraisalView({ appraisal }: { appraisal: Appraisal }) {
  const { employeeId, can } = useCompany();
  const { employee, period, cycleId } = appraisal;
  const review = useReview([appraisal]);
  const next = useNextToRate(appraisal);
  const kind = kindToFillIn(appraisal, employeeId);
  const sheet = kind && appraisal[kind];
  const ownTitle = kind === 'self' ? appraisalKindLabels.self : text.appraisal;
  const heading = {
    title: employee.id === employeeId ? ownTitle : employee.fullName,
    subtitle: period,
    back: can('talent.manage') ? `/appraisal-cycles/${cycleId}` : '/appraisals',
    more: review.actionsFor(appraisal),
  };
  return (
    <>
      {kind && sheet ? (
        <AppraisalForm key={sheet.id} appraisal={appraisal} kind={kind} sheet={sheet} heading={heading} />
      ) : (
        <Screen
          narrow
          {...heading}
          status={stageOf(appraisal, employeeId)}
          action={next ?? review.finalizing(appraisal)}
        >
          <AppraisalResult appraisal={appraisal} />
        </Screen>
      )}
      {review.dialog}
    </>
  );
}

export function AppraisalScreen() {
  return (
    <RecordScreen read={api.appraisal.get} title={text.appraisal} back="/appraisals">
      {(appraisal) => <AppraisalView appraisal={appraisal} />}
    </RecordScreen>
  );
}
