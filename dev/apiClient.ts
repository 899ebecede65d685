import type { AxiosInstance } from 'axios';
import type { components } from '@/data/schema';
import type { SealedRecord } from '@/domain/record';
import type { Course, Guard, Profile } from '@/domain/roster';

import axios, { isAxiosError } from 'axios';

import { computeSha256 } from './builders';

export type NewGuard = components['schemas']['NewGuard'];
export type CourseDraft = components['schemas']['CourseDraft'];

export interface Credentials {
  email: string;
  password: string;
}

export interface NewUser extends Credentials {
  role: string;
  displayName: string;
  instructorCertNo?: string;
}

function createHttpClient(baseURL: string): AxiosInstance {
  const http = axios.create({ baseURL, proxy: false });
  http.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError(error) || !error.response) throw error;
    const { config, status, data } = error.response;
    throw new Error(`${config.method} ${config.url} answered ${status}: ${JSON.stringify(data)}`);
  });
  return http;
}

/** Uses the dev server's route, since the product creates companies only from the command line. */
export async function createCompany(apiUrl: string, name: string, users: NewUser[]): Promise<void> {
  await createHttpClient(apiUrl).post('/dev/companies', { name, users });
}

/** A signed-in user of the real API, for the seed and the end-to-end tests. */
export class ApiClient {
  private constructor(
    readonly http: AxiosInstance,
    readonly profile: Profile,
  ) {}

  static async signIn(apiUrl: string, { email, password }: Credentials): Promise<ApiClient> {
    const http = createHttpClient(apiUrl);
    const { data } = await http.post('/auth/login', { email, password });
    http.defaults.headers.common.Authorization = `Bearer ${data.token}`;
    return new ApiClient(http, { user: data.user, company: data.company });
  }

  async get<Body>(url: string): Promise<Body> {
    return (await this.http.get<Body>(url)).data;
  }

  async post<Body>(url: string, body?: unknown): Promise<Body> {
    return (await this.http.post<Body>(url, body)).data;
  }

  async put<Body>(url: string, body?: unknown): Promise<Body> {
    return (await this.http.put<Body>(url, body)).data;
  }

  addGuard(guard: NewGuard): Promise<Guard> {
    return this.post('/guards', guard);
  }

  addCourse(course: CourseDraft): Promise<Course> {
    return this.post('/courses', course);
  }

  /** Returns the file's hash. */
  async uploadFile(bytes: Buffer): Promise<string> {
    const hash = computeSha256(bytes);
    await this.http.put(`/files/${hash}`, bytes, {
      headers: { 'Content-Type': 'application/octet-stream' },
      validateStatus: (status) => status === 200 || status === 409,
    });
    return hash;
  }

  async uploadRecord(sealed: SealedRecord): Promise<void> {
    await this.post('/sessions', sealed);
  }
}
