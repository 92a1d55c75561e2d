import type { HttpClient } from './HttpClient';

// A large video can take many minutes, so the timeout applies to inactivity, not to the total.
const INACTIVITY_TIMEOUT_MS = 90_000;

/** Posts a multipart body, which the generated client cannot do. */
export async function uploadFile<Data>(
  http: HttpClient,
  url: string,
  body: FormData,
  onProgress?: (ratio: number) => void,
): Promise<Data> {
  const controller = new AbortController();
  const startTimer = () => setTimeout(() => controller.abort(), INACTIVITY_TIMEOUT_MS);
  let timer = startTimer();
  try {
    return await http.send<Data>({
      url,
      method: 'POST',
      data: body,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: ({ progress }) => {
        clearTimeout(timer);
        timer = startTimer();
        onProgress?.(progress ?? 0);
      },
    });
  } finally {
    clearTimeout(timer);
  }
}
