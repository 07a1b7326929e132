import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickedFile } from '@/adapters/files';
import { useAdapters } from '@/adapters/useAdapters';
import { useErrorText } from '@/shared/i18n/useErrorText';
import {
  api,
  getEndpointDefinition,
  type ImportColumn,
  type ImportMembersApiArg,
  type MemberImport,
} from '@/store/api';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectLanguage } from '@/store/settingsSlice';
import { useFileTransfer } from '@/store/useFileTransfer';

import { assignField, formatMapping, listMissingFields } from './mapping';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

// Android and Windows report a .csv file under several types.
const MIME_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.ms-excel',
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
];

export interface Preview {
  file: PickedFile;
  report: MemberImport;
  /** Set once the user agrees to mark the attendance of those without a mobile number. */
  manualWithoutMobile?: true;
}

type ImportState =
  | { step: 'file' }
  | ({ step: 'columns' | 'review' } & Preview)
  | { step: 'result'; report: MemberImport; hasSentInvites: boolean };

export interface ImportStatus {
  /** The request in flight. */
  activity: 'checking' | 'adding' | undefined;
  /** The uploaded share of the file, from 0 to 1. */
  progress: number;
  errorText: string | undefined;
}

/** The steps of an import. The server keeps nothing between them, so each request uploads the file. */
export function useMemberImport() {
  const { t } = useTranslation('employees');
  const dispatch = useAppDispatch();
  const language = useAppSelector(selectLanguage);
  const getErrorText = useErrorText();
  const { files } = useAdapters();
  const { uploadFile, progress } = useFileTransfer();
  const [state, setState] = useState<ImportState>({ step: 'file' });
  const [activity, setActivity] = useState<ImportStatus['activity']>();
  const [errorText, setErrorText] = useState<string>();
  const isInFlight = useRef(false);

  /** Resolves to undefined after a failure, which it shows, or while another request is in flight. */
  async function sendFile(file: PickedFile, params: Omit<ImportMembersApiArg, 'memberImportUpload'>) {
    if (isInFlight.current) return undefined;
    isInFlight.current = true;
    setActivity(params.dryRun ? 'checking' : 'adding');
    setErrorText(undefined);
    try {
      return await uploadFile<MemberImport>('/member-imports', file, { ...params, language });
    } catch (error) {
      setErrorText(getErrorText(error));
      return undefined;
    } finally {
      isInFlight.current = false;
      setActivity(undefined);
    }
  }

  async function chooseFile() {
    const file = await files
      .pickFile(MIME_TYPES)
      .catch((error: unknown) => setErrorText(getErrorText(error)));
    if (!file) return;
    if ((file.sizeBytes ?? 0) > MAX_FILE_BYTES) return setErrorText(t('import.tooLarge'));

    const report = await sendFile(file, { dryRun: true });
    if (report) setState({ step: listMissingFields(report).length > 0 ? 'columns' : 'review', file, report });
  }

  async function checkAgain(
    step: 'columns' | 'review',
    { file, manualWithoutMobile }: Preview,
    columns: ImportColumn[],
  ) {
    const report = await sendFile(file, {
      dryRun: true,
      manualWithoutMobile,
      mapping: formatMapping(columns),
    });
    if (report) setState({ step, file, report, manualWithoutMobile });
  }

  function matchColumn(preview: Preview, index: number, field: string) {
    return checkAgain('columns', preview, assignField(preview.report.columns, index, field));
  }

  function acceptWithoutMobile(preview: Preview) {
    return checkAgain('review', { ...preview, manualWithoutMobile: true }, preview.report.columns);
  }

  async function addMembers(
    { file, report: { columns }, manualWithoutMobile }: Preview,
    sendInvites: boolean,
  ) {
    const report = await sendFile(file, {
      sendInvites,
      manualWithoutMobile,
      mapping: formatMapping(columns),
    });
    // The rows may be stored even when the response was lost.
    dispatch(api.util.invalidateTags(getEndpointDefinition('importMembers').invalidatesTags ?? []));
    if (report) setState({ step: 'result', report, hasSentInvites: sendInvites });
  }

  function openStep(nextState: ImportState) {
    if (isInFlight.current) return;
    setErrorText(undefined);
    setState(nextState);
  }

  const status: ImportStatus = { activity, progress: progress ?? 0, errorText };
  return { state, status, chooseFile, matchColumn, acceptWithoutMobile, addMembers, openStep };
}
