import type { AxiosProgressEvent, AxiosRequestConfig } from 'axios';
import { useState } from 'react';

import type { FileContent, PickedFile } from '@/adapters/files';

import { useAppDispatch } from './hooks';
import { sendRequest } from './sendRequest';

const TRANSFER_TIMEOUT_MS = 10 * 60_000;

/** Reads the name from a Content-Disposition header, in the RFC 5987 form or the plain one. */
export function parseFileName(contentDisposition: string): string {
  const encodedName = /filename\*=utf-8''([^;]+)/i.exec(contentDisposition)?.[1];
  const plainName = /filename=(?:"([^"]+)"|([^;]+))/.exec(contentDisposition);
  const name = encodedName
    ? decodeURIComponent(encodedName)
    : (plainName?.[1] ?? plainName?.[2] ?? 'download');
  return name.replace(/[/\\]/g, '-');
}

/** Downloads and uploads files, which generated endpoints cannot. Both functions reject with an ApiError. */
export function useFileTransfer() {
  const dispatch = useAppDispatch();
  const [isTransferring, setIsTransferring] = useState(false);
  const [progress, setProgress] = useState<number | null>(null);

  function updateProgress(event: AxiosProgressEvent, estimatedByteCount?: number) {
    const estimate = estimatedByteCount ? Math.min(event.loaded / estimatedByteCount, 0.99) : null;
    setProgress(event.progress ?? estimate);
  }

  async function transferFile<Data>(config: AxiosRequestConfig) {
    setIsTransferring(true);
    setProgress(null);
    return dispatch(sendRequest<Data>({ ...config, timeout: TRANSFER_TIMEOUT_MS })).finally(() =>
      setIsTransferring(false),
    );
  }

  /**
   * Resolves to a value for the `files` adapter's saveFile or shareFile.
   * `estimatedByteCount` drives the progress of a response that has no Content-Length.
   */
  async function downloadFile(
    url: string,
    params?: object,
    estimatedByteCount?: number,
  ): Promise<FileContent> {
    const { data, headers } = await transferFile<ArrayBuffer>({
      url,
      params,
      responseType: 'arraybuffer',
      onDownloadProgress: (event) => updateProgress(event, estimatedByteCount),
    });
    return {
      name: parseFileName(String(headers['content-disposition'])),
      mimeType: String(headers['content-type']).replace(/;.*/, ''),
      bytes: new Uint8Array(data),
    };
  }

  /** Posts `file` as the multipart field `file`. The caller invalidates the affected cache tags. */
  async function uploadFile<Data>(url: string, file: PickedFile, params?: object): Promise<Data> {
    const form = new FormData();
    // React Native's FormData takes a {uri, name, type} object where the DOM's takes a Blob.
    form.append('file', file.formPart as Blob);
    const { data } = await transferFile<Data>({
      url,
      method: 'POST',
      params,
      data: form,
      headers: { 'Content-Type': 'multipart/form-data' },
      onUploadProgress: updateProgress,
    });
    return data;
  }

  return {
    downloadFile,
    uploadFile,
    isTransferring,
    /** From 0 to 1; null while the total size is unknown. */
    progress,
  };
}
