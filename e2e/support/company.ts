import type { SealedRecord } from '@/domain/record';
import type { Course, Guard } from '@/domain/roster';
import type { CourseDraft, Credentials, NewGuard } from '../../dev/apiClient';
import type { RecordOptions } from '../../dev/seed/records';

import { randomUUID } from 'node:crypto';

import { ApiClient, createCompany } from '../../dev/apiClient';
import { SILHOUETTE_COURSE } from '../../dev/seed/demoCourses';
import { createSyncedRecord } from '../../dev/seed/records';
import { apiUrl } from './stack';

function createCredentials(name: string): Credentials {
  return {
    email: `${name}.${randomUUID().slice(0, 8)}@harborpoint.example`,
    password: randomUUID(),
  };
}

/** A new, empty company with one admin and one instructor. */
export class TestCompany {
  private guardCount = 0;

  private constructor(
    readonly admin: Credentials,
    readonly instructor: Credentials,
    readonly adminApi: ApiClient,
    readonly instructorApi: ApiClient,
  ) {}

  static async create(): Promise<TestCompany> {
    const admin = createCredentials('jo');
    const instructor = createCredentials('dana');
    await createCompany(apiUrl, 'Harbor Point Security', [
      { ...admin, role: 'admin', displayName: 'Jo Mercer' },
      {
        ...instructor,
        role: 'instructor',
        displayName: 'Dana Whitfield',
        instructorCertNo: 'K 2204417',
      },
    ]);
    const [adminApi, instructorApi] = await Promise.all([
      ApiClient.signIn(apiUrl, admin),
      ApiClient.signIn(apiUrl, instructor),
    ]);
    return new TestCompany(admin, instructor, adminApi, instructorApi);
  }

  addGuard(overrides: Partial<NewGuard> = {}): Promise<Guard> {
    this.guardCount += 1;
    return this.adminApi.addGuard({
      fullName: 'Marcus Bell',
      employeeNo: String(1041 + this.guardCount),
      licenseState: 'FL',
      licenseNo: `G ${1_904_416 + this.guardCount}`,
      licenseExpiry: '2040-06-30',
      ...overrides,
    });
  }

  /** Three silhouette stages of 10 rounds by default: 300 points, pass at 70%. */
  addCourse(overrides: Partial<CourseDraft> = {}): Promise<Course> {
    return this.adminApi.addCourse({ ...SILHOUETTE_COURSE, ...overrides });
  }

  /** Approves an erasure with no retention period. The worker carries it out within seconds. */
  async eraseGuard({ id: guardId }: Guard): Promise<void> {
    const settings = await this.adminApi.get<object>('/company');
    await this.adminApi.put('/company', { ...settings, retentionMonths: 0 });
    const request = await this.adminApi.post<{ id: string }>('/deletion-requests', { guardId });
    await this.adminApi.post(`/deletion-requests/${request.id}/approve`);
  }

  /** Runs the nightly check of this company's seals and files now. */
  async runIntegrityCheck(): Promise<void> {
    await this.adminApi.post(`/dev/companies/${this.adminApi.profile.company.id}/integrity-check`);
  }

  /** Puts a sealed record with generated photos on the server, as the instructor. */
  addRecord(options: RecordOptions): Promise<SealedRecord> {
    return createSyncedRecord(this.instructorApi, options);
  }
}
