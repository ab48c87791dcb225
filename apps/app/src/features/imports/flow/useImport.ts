import {
  importRefusals,
  type ImportKind,
  type ImportPreview,
  type ImportRequest,
  type ImportTerms,
} from '@cloud-hr/contract/imports';
import { hashKey, skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api, checkInput, failureOf, useCall, useWrite } from '#data';
import { useServices } from '#services';
import { apartFromLayout, carriedOver, noChoices, type Choices } from './choices';
import { useDroppedFile } from './useDroppedFile';

// Phones and Windows give a CSV or a machine log all sorts of types, and the server goes by the content.
const ANY_FILE = ['*/*'];

/** One file on its way from upload to saving. */
export function useImport(kind: ImportKind, { terms, isSettled }: { terms: ImportTerms; isSettled: boolean }) {
  const [call, { files }] = [useCall(), useServices()];
  const [fileId, setFileId] = useState<string>();
  const [choices, setChoices] = useState(noChoices);
  const request: ImportRequest | undefined = fileId ? { kind, fileId, ...terms, ...choices } : undefined;

  const [sent, setSent] = useState(request);
  const preview = useQuery({
    queryKey: [api.imports.preview.name, sent?.fileId, sent],
    queryFn: sent ? ({ signal }) => call(api.imports.preview, sent, signal) : skipToken,
    placeholderData: (last: ImportPreview | undefined, query) => (query?.queryKey[1] === fileId ? last : undefined),
    meta: { saved: false },
    // A large file takes seconds, so it is read again only when something about it changes.
    staleTime: 'static',
    gcTime: 0,
  });
  // Answers given during a check go together into the next, since the server cannot drop one that it has begun.
  if (!preview.isFetching && hashKey([sent]) !== hashKey([request])) setSent(request);
  const saving = useWrite(api.imports.save);

  async function choicesFor(nextId: string): Promise<Choices> {
    const [{ sheet, headerRow, columns }, before] = [choices, preview.data];
    if (!before || (columns.length === 0 && (sheet ?? headerRow) === undefined)) return apartFromLayout(choices);
    try {
      const after = await call(api.imports.preview, { kind, fileId: nextId, ...terms, sheet, headerRow });
      return carriedOver(choices, before, after);
    } catch (error) {
      // The chosen sheet is not in this file.
      if (importRefusals.empty.matches(error)) return apartFromLayout(choices);
      throw error;
    }
  }

  const uploading = useMutation({
    async mutationFn(file: File) {
      await checkInput(api.imports.upload, { file });
      const uploaded = await call(api.imports.upload, { file });
      setChoices(await choicesFor(uploaded.fileId));
      setFileId(uploaded.fileId);
      saving.reset();
    },
  });

  useDroppedFile(isSettled && !uploading.isPending && !saving.isPending ? uploading.mutate : null);

  async function pickFile() {
    const file = await files.pick('disk', ANY_FILE);
    if (file && file !== 'denied') uploading.mutate(file);
  }

  function save() {
    if (!request || kind === 'parallel') return;
    saving.mutate({ ...request, kind, expected: preview.data?.counts }, { onError: () => void preview.refetch() });
  }

  const error = uploading.error ?? (preview.isFetching ? null : preview.error) ?? saving.error;
  return {
    request,
    choices,
    setChoices,
    pickFile,
    save,
    fileName: uploading.variables?.name ?? '',
    preview: preview.data,
    result: saving.data,
    failure: error && failureOf(error),
    retry: preview.isError ? () => void preview.refetch() : undefined,
    isUploading: uploading.isPending,
    isChecking: preview.isFetching,
    isSaving: saving.isPending,
  };
}

export type Import = ReturnType<typeof useImport>;
