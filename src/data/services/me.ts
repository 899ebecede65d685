import type { Profile } from '@/domain/roster';
import type { ApiSchemas } from '../apiTypes';
import type { SendRequest } from '../http';

import { checkBody } from '../http';
import { toProfile } from './auth';

export async function fetchProfile(sendRequest: SendRequest): Promise<Profile> {
  const { data } = await sendRequest<ApiSchemas['Profile']>({ url: '/me' });
  return toProfile(data);
}

/** Repeating it returns the open request, so a lost reply makes no second one. */
export async function postDeletionRequest(sendRequest: SendRequest, userId: string): Promise<void> {
  const response = await sendRequest<ApiSchemas['DeletionReceipt']>({
    method: 'POST',
    url: '/me/deletion-request',
  });
  checkBody(response, response.data.userId === userId);
}
