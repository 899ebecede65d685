import type { Page, QueryParams, Schemas } from '../apiTypes';

import { callApi } from '../api';

export type User = Schemas['User'];

export function fetchUsers(query: QueryParams<'/users'>): Promise<Page<User>> {
  return callApi('get', '/users', { query });
}

export function inviteUser(body: Schemas['NewUser']): Promise<User> {
  return callApi('post', '/users', { body });
}

export function updateUser(userId: string, body: Schemas['UserChanges']): Promise<User> {
  return callApi('put', '/users/{user_id}', { path: { user_id: userId }, body });
}

export function deactivateUser(userId: string): Promise<undefined> {
  return callApi('post', '/users/{user_id}/deactivate', { path: { user_id: userId } });
}

export function reactivateUser(userId: string): Promise<undefined> {
  return callApi('post', '/users/{user_id}/reactivate', { path: { user_id: userId } });
}

export function resendInvitation(userId: string): Promise<User> {
  return callApi('post', '/users/{user_id}/invitation', { path: { user_id: userId } });
}

export function withdrawInvitation(userId: string): Promise<undefined> {
  return callApi('delete', '/users/{user_id}/invitation', { path: { user_id: userId } });
}
