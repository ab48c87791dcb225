import { importKindLabels, importKinds, maxImportRows, type ImportKind } from '@cloud-hr/contract/imports';
import { Redirect, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import { api, useCompany, useDownload } from '#data';
import { Card, commonText, Empty, Notice, Screen, Text, usePreferences } from '#ui';
import { kindLooks, mayImport } from '../kinds';
import { Comparison } from '../parallel/Comparison';
import { text as common } from '../text';
import { Done } from './Done';
import { FileCard } from './FileCard';
import { PreviewRows } from './PreviewRows';
import { Problems } from './Problems';
import { Progress } from './Progress';
import { Questions } from './Questions';
import { TermInput, useTerms } from './Terms';
import { text } from './text';
import { useImport, type Import } from './useImport';

interface StepProps {
  kind: ImportKind;
  flow: Import;
  setting: ReturnType<typeof useTerms>;
}

const chooseAction = ({ flow, setting }: Omit<StepProps, 'kind'>) => ({
  label: text.chooseFile,
  icon: FileUp,
  disabled: !setting.isSettled,
  busy: flow.isUploading || flow.isChecking,
  onPress: flow.pickFile,
});

/** Always the next thing to do, or else what stands in its way. */
function mainAction({ kind, flow, setting }: StepProps) {
  if (!flow.preview || flow.isUploading) return chooseAction({ flow, setting });
  if (flow.result) return false;
  if (flow.isChecking) return { label: text.stages.checking, busy: true };
  const { isReady, counts, columns, questions } = flow.preview;
  const open = columns.filter(({ doubt }) => doubt).length + questions.filter(({ answer }) => !answer).length;
  if (open > 0) return { label: text.answerFirst(open), disabled: true };
  if (!isReady) return { label: text.correctedFile, icon: FileUp, onPress: flow.pickFile };
  const count = counts.added + counts.changed;
  return (
    kind !== 'parallel' && {
      // A log's rows are people, whose number says little about it.
      label: count > 0 && kind !== 'scans' ? text.saveRows(count) : text.save,
      icon: Check,
      busy: flow.isSaving,
      disabled: count === 0,
      onPress: flow.save,
    }
  );
}

function Start({ kind, flow, setting }: StepProps) {
  const { language } = usePreferences();
  const template = useDownload(api.imports.downloadTemplate);
  const disabled = !setting.isSettled;
  return (
    <Card>
      {kind !== 'employees' && <TermInput {...setting} />}
      <Empty
        icon={kindLooks[kind].icon}
        title={text.bringYourOwn}
        hint={text.guides[kind]}
        action={chooseAction({ flow, setting })}
        otherAction={{
          label: text.template,
          icon: Download,
          disabled,
          busy: template.busy,
          onPress: () => template.run({ kind, language, ...setting.terms }),
        }}
      />
      <Text variant="small" color="muted" align="center">
        {text.limits(maxImportRows[kind])}
      </Text>
    </Card>
  );
}

function Review({ kind, flow, setting }: StepProps) {
  const { preview, request } = flow;
  if (!preview || !request) return <Start kind={kind} flow={flow} setting={setting} />;
  const { counts, isReady, notices, problems } = preview;
  const isCompared = kind === 'parallel';
  const problemList = <Problems problems={problems} request={request} />;
  return (
    <>
      <FileCard preview={preview} flow={flow}>
        {(kind !== 'employees' || counts.changed + counts.unchanged > 0) && <TermInput {...setting} />}
      </FileCard>
      <Questions preview={preview} flow={flow} />
      {isReady && isCompared && setting.value && !flow.isChecking ? (
        <Comparison reading={request} period={setting.value}>
          {problemList}
        </Comparison>
      ) : (
        problemList
      )}
      {notices.map((notice) => (
        <Notice key={notice.en}>{notice}</Notice>
      ))}
      {isReady && !isCompared && counts.added + counts.changed === 0 && (
        <Notice tone={counts.skipped > 0 ? 'warning' : 'success'}>{text.nothingNew}</Notice>
      )}
      <PreviewRows preview={preview} request={request} />
    </>
  );
}

function CurrentStep(props: StepProps) {
  const { request, preview, result, fileName, isUploading, isChecking, isSaving } = props.flow;
  if (request && result) return <Done request={request} counts={result} />;
  // A check that follows an answer shows only in the main button, so the next question stays where it is.
  if (!isUploading && !isSaving && (preview || !isChecking)) return <Review {...props} />;
  const fileId = request && !isUploading ? request.fileId : null;
  return <Progress fileId={fileId} fileName={isSaving && preview ? preview.fileName : fileName} isSaving={isSaving} />;
}

function ImportFlow({ kind }: { kind: ImportKind }) {
  const setting = useTerms(kind);
  const flow = useImport(kind, setting);
  const { failure, retry, isSaving } = flow;
  return (
    <Screen
      // Each step starts at the top, where its progress or its failure is shown.
      key={String(isSaving)}
      back="/imports"
      title={kind === 'parallel' ? importKindLabels[kind] : text.title(importKindLabels[kind])}
      subtitle={common.kinds[kind]}
      action={mainAction({ kind, flow, setting })}
    >
      {failure && (
        <Notice tone="danger" action={failure.isPassing && retry && { label: commonText.retry, onPress: retry }}>
          {failure.message}
        </Notice>
      )}
      <CurrentStep kind={kind} flow={flow} setting={setting} />
    </Screen>
  );
}

export function ImportScreen() {
  const company = useCompany();
  const params = useLocalSearchParams<{ kind: string }>();
  const kind = importKinds.find((known) => known === params.kind && mayImport(company, known));
  return kind ? <ImportFlow key={kind} kind={kind} /> : <Redirect href="/imports" />;
}
