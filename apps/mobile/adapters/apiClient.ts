import { create, type AxiosInstance } from 'axios';

const TIMEOUT_MS = 15_000;

export const createApiClient = (baseURL: string): AxiosInstance =>
  create({ baseURL, timeout: TIMEOUT_MS, allowAbsoluteUrls: false });
