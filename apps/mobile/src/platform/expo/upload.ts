import type { AppServices } from '../services.ts';

/** Uses XMLHttpRequest, because `fetch` does not report upload progress. */
export const upload: AppServices['upload'] = (url, { method, headers, body, signal }, onProgress) =>
  new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
    request.onload = () => resolve(new Response(request.responseText, { status: request.status }));
    request.onerror = request.onabort = ({ type }) => reject(new Error(`The upload ended with event=${type}`));
    signal.addEventListener('abort', () => request.abort());
    request.send(body);
  });
