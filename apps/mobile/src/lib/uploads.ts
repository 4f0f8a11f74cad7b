import type { AxiosRequestConfig } from 'axios';
import { getDocumentAsync } from 'expo-document-picker';
import { MINUTE_MS } from '@smart-meter/core/clock';
import { http } from './http';

const UPLOAD_TIMEOUT_MS = 10 * MINUTE_MS;

export interface ChosenFile {
  name: string;
  /** Unknown where the file's provider does not say. */
  bytes: number | undefined;
  /** A browser's file, or the address from which a phone streams it. */
  body: Blob | { uri: string };
}

/** Null when the user cancels. Any type is offered, as phones often mislabel CSV and JSON files. */
export async function chooseFile(): Promise<ChosenFile | null> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset) return null;
  return { name: asset.name, bytes: asset.size, body: asset.file ?? { uri: asset.uri } };
}

export interface UploadOptions extends Pick<AxiosRequestConfig, 'params' | 'signal' | 'headers'> {
  method?: 'post' | 'put';
  contentType?: string;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Sends the file's bytes, unchanged, as the request's whole body. */
export async function uploadFile<Reply>(
  url: string,
  file: ChosenFile,
  { method = 'post', contentType = 'text/csv', onProgress, ...config }: UploadOptions = {},
) {
  const { data } = await http[method]<Reply>(url, file.body, {
    ...config,
    headers: { ...config.headers, 'Content-Type': contentType },
    timeout: UPLOAD_TIMEOUT_MS,
    // Left to itself, axios would send a phone's `{uri}` as JSON.
    transformRequest: (body: unknown) => body,
    onUploadProgress: ({ progress }) => progress !== undefined && onProgress?.(progress),
  });
  return data;
}
