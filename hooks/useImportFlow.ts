import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import type { ImportField, ImportKind } from '@/contract/import-columns';
import { XLSX_CONTENT_TYPE } from '@/contract/routes/exports';
import type { ImportResult } from '@/contract/routes/imports';
import { type ImportUpload, useUploadImport } from './queries/imports';

// Android apps label a CSV file with any of the last four.
const SPREADSHEET_TYPES = [
  XLSX_CONTENT_TYPE,
  'text/tab-separated-values',
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
];

type UploadMutation = ReturnType<typeof useUploadImport>;

interface ImportFlow {
  /** The server's latest answer, with the upload that it answers. */
  preview: { upload: ImportUpload; result: ImportResult } | null;
  previewMutation: UploadMutation;
  commitMutation: UploadMutation;
  pickFile(): Promise<void>;
  assignColumn(columnIndex: number, field: ImportField | null): void;
  commitFile(): void;
  clearFile(): void;
}

/** The steps of one import: pick a file, preview it, reassign columns, commit. */
export function useImportFlow(kind: ImportKind, branchId: string | undefined): ImportFlow {
  const previewMutation = useUploadImport(kind, branchId);
  const commitMutation = useUploadImport(kind, branchId);
  const [preview, setPreview] = useState<ImportFlow['preview']>(null);

  function sendUpload(mutation: UploadMutation, upload: ImportUpload): void {
    mutation.mutate(upload, { onSuccess: (result) => setPreview({ upload, result }) });
  }

  function clearFile(): void {
    setPreview(null);
    previewMutation.reset();
    commitMutation.reset();
  }

  async function pickFile(): Promise<void> {
    const { assets } = await getDocumentAsync({ type: SPREADSHEET_TYPES, base64: false });
    if (!assets?.[0]) return;
    clearFile();
    sendUpload(previewMutation, { file: assets[0] });
  }

  function assignColumn(columnIndex: number, field: ImportField | null): void {
    if (!preview) return;
    // A field comes from one column, so any other column that had it is now ignored.
    const fields = preview.result.columns.map((column) => (column.field === field ? null : column.field));
    fields[columnIndex] = field;
    sendUpload(previewMutation, { file: preview.upload.file, fields });
  }

  function commitFile(): void {
    if (preview) sendUpload(commitMutation, { ...preview.upload, commit: true });
  }

  return { preview, previewMutation, commitMutation, pickFile, assignColumn, commitFile, clearFile };
}
