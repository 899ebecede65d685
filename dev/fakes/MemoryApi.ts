import type { ApiSchemas } from '@/data/apiTypes';
import type { SealedRecord } from '@/domain/record';
import type { Catalog, Profile } from '@/domain/roster';

import { randomUUID } from 'node:crypto';

import { listRecordFiles } from '@/domain/recordFiles';
import { serializeRecord } from '@/domain/seal';

import { buildCourse, buildGuard, buildLicense, buildProfile, computeSha256 } from '../builders';

export const PASSWORD = 'in-memory-password';

export interface Request {
  method: string;
  url: URL;
  token: string | undefined;
  etag: string | undefined;
  /** Parsed JSON, or the bytes of a file. */
  body: unknown;
}

export interface Reply {
  status: number;
  data?: unknown;
  etag?: string;
}

interface StoredRecord extends SealedRecord {
  receivedAt: string;
  voidReason: string | null;
}

export function createErrorReply(status: number, code: string, extraFields = {}): Reply {
  return { status, data: { code, message: `Refused: ${code}.`, ...extraFields } };
}

/** The state and the routes of the API that the phone calls, for one company. */
export class MemoryApi {
  profiles: Profile[] = [buildProfile()];
  catalog: Catalog = {
    guards: [buildGuard()],
    licenses: [buildLicense()],
    courses: [buildCourse()],
  };
  readonly files = new Map<string, Uint8Array>();
  readonly records = new Map<string, StoredRecord>();
  readonly deactivatedUserIds = new Set<string>();
  readonly erasedGuardIds = new Set<string>();
  readonly deletionRequestUserIds = new Set<string>();
  /** Each maps a valid token to its user. Clear one to expire or revoke its tokens. */
  readonly accessTokens = new Map<string, Profile>();
  readonly refreshTokens = new Map<string, Profile>();

  handleRequest(request: Request): Reply {
    const { method, url, token = '', body } = request;
    const route = `${method} ${url.pathname}`;
    if (route === 'GET /health') return { status: 200, data: { status: 'ok' } };
    if (route === 'POST /auth/password-reset') return { status: 202, data: body };
    if (route === 'POST /auth/login') return this.logIn(body as ApiSchemas['Credentials']);

    const profile = (route.includes('/auth/') ? this.refreshTokens : this.accessTokens).get(token);
    if (!profile) return createErrorReply(401, 'unauthorized');
    if (this.deactivatedUserIds.has(profile.user.id)) {
      return createErrorReply(401, 'account_deactivated');
    }
    const id = url.pathname.split('/')[2] ?? '';
    switch (route) {
      case 'POST /auth/refresh':
        return { status: 200, data: { token: this.issueToken(this.accessTokens, profile) } };
      case 'POST /auth/logout':
        this.refreshTokens.delete(token);
        return { status: 204 };
      case 'GET /me':
        return { status: 200, data: profile };
      case 'POST /me/deletion-request':
        this.deletionRequestUserIds.add(profile.user.id);
        return { status: 200, data: { userId: profile.user.id } };
      case 'GET /roster':
        return this.getList(this.catalog.guards, request);
      case 'GET /licenses':
        return this.getList(this.catalog.licenses, request);
      case 'GET /courses':
        return this.getList(this.catalog.courses, request);
      case `PUT /files/${id}`:
        return this.storeFile(id, body as Uint8Array);
      case `GET /files/${id}`:
        return this.getFile(id);
      case 'POST /sessions':
        return this.storeRecord(body as SealedRecord, profile);
      case 'GET /sessions':
        return this.listRecords(url.searchParams, profile);
      case `GET /sessions/${id}`:
        return this.getRecord(id);
      default:
        return createErrorReply(404, 'not_found');
    }
  }

  private issueToken(tokens: Map<string, Profile>, profile: Profile): string {
    const token = randomUUID();
    tokens.set(token, profile);
    return token;
  }

  private logIn({ email, password }: ApiSchemas['Credentials']): Reply {
    const profile = this.profiles.find(({ user }) => user.email === email.toLowerCase());
    if (!profile || password !== PASSWORD) return createErrorReply(401, 'invalid_credentials');
    if (this.deactivatedUserIds.has(profile.user.id)) {
      return createErrorReply(401, 'account_deactivated');
    }
    const token = this.issueToken(this.accessTokens, profile);
    const refreshToken = this.issueToken(this.refreshTokens, profile);
    return { status: 200, data: { ...profile, token, refreshToken } };
  }

  private getList(items: unknown[], request: Request): Reply {
    const etag = `"${computeSha256(JSON.stringify(items))}"`;
    if (request.etag === etag) return { status: 304 };
    return { status: 200, data: { items, totalCount: items.length }, etag };
  }

  private storeFile(sha256: string, bytes: Uint8Array): Reply {
    if (this.files.has(sha256)) return createErrorReply(409, 'already_stored', { sha256 });
    if (computeSha256(bytes) !== sha256) return createErrorReply(422, 'hash_mismatch');
    this.files.set(sha256, bytes);
    return { status: 200, data: { sha256 } };
  }

  private getFile(sha256: string): Reply {
    const bytes = this.files.get(sha256);
    return bytes ? { status: 200, data: bytes } : createErrorReply(404, 'not_found');
  }

  private storeRecord({ record, sealHash }: SealedRecord, { user }: Profile): Reply {
    if (computeSha256(serializeRecord(record)) !== sealHash) {
      return createErrorReply(422, 'seal_mismatch');
    }
    if (record.instructor.id !== user.id) return createErrorReply(422, 'wrong_instructor');
    if (this.erasedGuardIds.has(record.guard.id)) return createErrorReply(410, 'guard_erased');
    if (record.correctedSessionId && !this.records.has(record.correctedSessionId)) {
      return createErrorReply(422, 'original_missing');
    }
    const stored = this.records.get(record.id);
    if (stored?.sealHash === sealHash) return createErrorReply(409, 'already_stored', { sealHash });
    if (stored) return createErrorReply(422, 'record_conflict');
    const hashes = listRecordFiles(record).map((file) => file.hash);
    const missingHashes = hashes.filter((hash) => !this.files.has(hash));
    if (missingHashes.length > 0) return createErrorReply(422, 'missing_files', { missingHashes });
    const receivedAt = new Date().toISOString();
    this.records.set(record.id, { record, sealHash, receivedAt, voidReason: null });
    return { status: 201, data: { id: record.id, sealHash } };
  }

  private listRecords(query: URLSearchParams, { user }: Profile): Reply {
    const ids = query.getAll('id');
    const matches = [...this.records.values()]
      .filter(({ record }) => record.instructor.id === user.id)
      .filter(({ record }) => ids.length === 0 || ids.includes(record.id))
      .sort((first, second) => second.record.sealedAt.localeCompare(first.record.sealedAt));
    const items = matches
      .slice(0, Number(query.get('pageSize')))
      .map((stored) => this.summarizeRecord(stored));
    return { status: 200, data: { items, totalCount: matches.length } };
  }

  private getRecord(id: string): Reply {
    const stored = this.records.get(id);
    if (!stored) return createErrorReply(404, 'not_found');
    return { status: 200, data: { ...this.summarizeRecord(stored), record: stored.record } };
  }

  private summarizeRecord(stored: StoredRecord): Partial<ApiSchemas['SessionSummary']> {
    const { record, sealHash, receivedAt, voidReason } = stored;
    const { id, sealedAt, qualifiedOn, percent, result, correctedSessionId, guard, course } =
      record;
    if (this.erasedGuardIds.has(guard.id)) return { id, sealHash, sealedAt, status: 'erased' };
    const correction = [...this.records.values()].find(
      (candidate) => candidate.record.correctedSessionId === id,
    );
    return {
      id,
      sealHash,
      status: voidReason ? 'voided' : 'sealed',
      sealedAt,
      receivedAt,
      qualifiedOn,
      percent,
      result,
      guardId: guard.id,
      guardName: guard.fullName,
      courseId: course.id,
      courseName: course.name,
      correctedSessionId,
      correctedBySessionId: correction?.record.id ?? null,
      voidedAt: voidReason && receivedAt,
      voidedByName: voidReason && 'Alex Rivera',
      voidReason,
    };
  }
}
