import type { ApiSchemas } from '../apiTypes';
import type { SendRequest } from '../http';

/** Resolves to whether the API itself answered; never rejects. */
export async function checkHealth(sendRequest: SendRequest): Promise<boolean> {
  try {
    const { data } = await sendRequest<Partial<ApiSchemas['Health']>>({ url: '/health' });
    return data.status === 'ok';
  } catch {
    return false;
  }
}
