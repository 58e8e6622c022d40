import type { ApiErrorBody } from '@ksg/core';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import { apiAddress } from './apiAddress';
import type { ApiFailure } from './failure';

const TIMEOUT_MS = 12_000;

export type ApiRequest = AxiosRequestConfig & { url: string };
export type ApiResult<Data> = { data: Data; error?: undefined } | { error: ApiFailure };

function describe(error: unknown): ApiFailure {
  if (!isAxiosError<Partial<ApiErrorBody>>(error)) throw error;
  const { response } = error;
  if (!response?.status) {
    return { status: 'offline', code: 'offline', message: 'No connection right now.' };
  }
  const refusal = response.data?.error;
  if (refusal?.code) return { ...refusal, status: response.status };
  // A proxy or a Wi-Fi sign-in page answered. Its 401 or 404 says nothing about the account.
  const isJson = !response.config.responseType || response.config.responseType === 'json';
  return {
    status: isJson ? 502 : response.status,
    code: 'unavailable',
    message: 'The server isn’t answering right now.',
  };
}

export async function callApi<Data>(
  token: string | undefined,
  request: ApiRequest,
): Promise<ApiResult<Data>> {
  try {
    const { data } = await axios.request<Data>({
      baseURL: apiAddress(),
      // The token goes to our API and nowhere else.
      allowAbsoluteUrls: false,
      timeout: TIMEOUT_MS,
      responseType: 'json',
      transitional: { silentJSONParsing: false },
      ...request,
      headers: { ...request.headers, ...(token && { Authorization: `Bearer ${token}` }) },
    });
    return { data };
  } catch (error) {
    return { error: describe(error) };
  }
}
