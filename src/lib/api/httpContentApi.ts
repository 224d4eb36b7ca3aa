import { create as createAxios } from 'axios';
import * as v from 'valibot';

import type { ContentApi, ContentPage, PageRequest } from './contentApi';
import { timestampSchema } from './timestampSchema';

const responseBodySchema = v.object({ items: v.array(v.unknown()), maxUpdatedAt: timestampSchema });

/** Requests time out through `signal`, because axios's `timeout` covers only idle time on iOS. */
export function createHttpContentApi(baseUrl: string): ContentApi {
  const client = createAxios({ baseURL: baseUrl, withCredentials: false });

  async function fetchPage(path: string, request: PageRequest = {}): Promise<ContentPage> {
    const { since, signal } = request;
    const response = await client.get<unknown>(path, { params: { since }, signal });
    // axios resolves with a string when a 200 response holds HTML or truncated JSON.
    if (!v.is(responseBodySchema, response.data)) {
      throw new Error(`GET ${path} must return a JSON object with items and maxUpdatedAt`);
    }
    const checksum: unknown = response.headers['catalog-checksum'];
    return { ...response.data, checksum: typeof checksum === 'string' ? checksum : undefined };
  }

  return {
    fetchCategories: request => fetchPage('/v1/categories', request),
    fetchLessons: request => fetchPage('/v1/lessons', request),
  };
}
