import { describeIssue, Refusal, refusals, type Endpoint, type InputOf } from '@cloud-hr/contract/core';
import { endpoints } from '@cloud-hr/contract/endpoints';
import type { Phrase } from '@cloud-hr/rules/text';
import { useIsMutating } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { get, useForm, type DefaultValues, type FieldPath, type FieldValues } from 'react-hook-form';
import { useSay, type Failure, type Form } from '#ui';
import { useWrite, type Outcome } from './actions';
import { failureOf } from './failures';
import { NO_SCHEMA, resolverFor } from './resolver';
import { loadSchemaOf, loadSchemas } from './schemas';

export type FormValues<Op extends Endpoint> = Extract<InputOf<Op>, FieldValues>;

export interface FormOptions<Op extends Endpoint> extends Outcome<Op> {
  /** Where the form starts, with the ids and revision that no field shows. */
  values?: DefaultValues<FormValues<Op>>;
  whenUnreachable?: Phrase;
}

/** A form for an operation. It checks with the contract's schema, puts each message at its field, and keeps its input. */
export function useOperationForm<Op extends Endpoint>(
  op: Op,
  { values, whenUnreachable, ...outcome }: FormOptions<NoInfer<Op>> = {},
): Form<FormValues<Op>> {
  type Values = FormValues<Op>;
  const say = useSay();
  const write = useWrite(op, outcome);
  // Saving while an attachment is still on its way would leave it out.
  const isUploading = useIsMutating({ mutationKey: [endpoints.files.upload.name] }) > 0;
  const [failure, setFailure] = useState<Failure>();
  const [followsRecord, setFollowsRecord] = useState(false);
  const [shownFields] = useState(() => new Set<string>());

  const form = useForm<Values>({
    resolver: resolverFor(op, say),
    defaultValues: values,
    // Once told of another's edit, the form takes it in and keeps the user's own changes on top.
    values: followsRecord ? (values as Values) : undefined,
    resetOptions: { keepDirtyValues: true },
  });

  const isBusy = form.formState.isSubmitting || isUploading || write.isPending;
  const isChanged = Object.keys(form.formState.dirtyFields).length > 0;

  // They arrive while the rest is typed.
  useEffect(() => {
    if (isChanged) void loadSchemas();
  }, [isChanged]);

  function showRefusal(error: unknown) {
    const problems = error instanceof Refusal ? error.body.problems.filter(({ field }) => shownFields.has(field)) : [];
    for (const { field, message } of problems)
      form.setError(field as FieldPath<Values>, { message: say(message) }, { shouldFocus: true });
    if (problems.length === 0) setFailure(failureOf(error, whenUnreachable));
    setFollowsRecord(refusals.editedElsewhere.matches(error));
  }

  async function save(input: Values) {
    await write.mutateAsync(input);
    const { revision } = input as { revision?: number };
    // A form that stays open can be saved again.
    form.reset(
      { ...form.getValues(), ...(revision !== undefined && { revision: revision + 1 }) },
      { keepDirtyValues: false },
    );
    setFollowsRecord(false);
  }

  async function showUnplacedProblem(errors: object) {
    if (NO_SCHEMA in errors) return setFailure(failureOf(undefined, whenUnreachable));
    if ([...shownFields].some((field) => get(errors, field))) return;
    const schema = await loadSchemaOf(op);
    const [issue] = schema?.safeParse(form.getValues(), { reportInput: true }).error?.issues ?? [];
    if (issue) setFailure({ message: describeIssue(issue), isPassing: false });
  }

  function submit() {
    if (isBusy) return;
    setFailure(undefined);
    void form.handleSubmit((input) => save(input).catch(showRefusal), showUnplacedProblem)();
  }

  return { ...form, submit, failure, shownFields, isChanged, isSaving: isBusy };
}
