import type { Draft } from '@/domain/draft';
import type { SessionContent } from '@/domain/record';
import type { PlatformServices } from '@/platform/services';
import type { AppDispatch, AppStore, RootState } from '@/store';

import {
  createAppStore,
  createDrafts,
  handleConnectivityChange,
  importEvidence,
  releaseEvidence,
  sealDraft,
  signIn,
  startApp,
} from '@/store';

import { buildDraft, buildProfile } from '../builders';
import { createFakeServices } from './createFakeServices';
import { PASSWORD } from './MemoryApi';

/** Returns `service` with methods that never settle once `signal` is aborted, as in a dead process. */
function haltOnAbort<Service extends object>(service: Service, signal: AbortSignal): Service {
  return new Proxy(service, {
    get(target, name) {
      const member: unknown = Reflect.get(target, name);
      if (typeof member !== 'function') return member;
      return (...parameters: unknown[]): unknown =>
        signal.aborted ? new Promise(() => undefined) : Reflect.apply(member, target, parameters);
    },
  });
}

/** The app's store on fake services, with a process that can be killed and started again. */
export class FakePhone {
  store: AppStore;
  private process = new AbortController();

  constructor(readonly services = createFakeServices()) {
    this.store = this.createStore();
  }

  get state(): RootState {
    return this.store.getState();
  }

  get dispatch(): AppDispatch {
    return this.store.dispatch;
  }

  /** Kills the running process at once, and starts a new one on the same storage. */
  restartApp(): Promise<void> {
    this.process.abort();
    this.process = new AbortController();
    this.store = this.createStore();
    return this.dispatch(startApp());
  }

  signIn(email = buildProfile().user.email): Promise<void> {
    return this.dispatch(signIn({ email, password: PASSWORD }));
  }

  importImage(bytes?: Uint8Array): Promise<string> {
    return this.dispatch(importEvidence(this.services.files.createTemporaryFile(bytes)));
  }

  /** Saves a session that is ready to seal. Every file that `overrides` does not name is imported. */
  async createSignedDraft(overrides: Partial<SessionContent> = {}): Promise<Draft> {
    const draft = buildDraft(overrides);
    const hashes: string[] = [];
    const importFile = async (): Promise<string> => {
      const hash = await this.importImage();
      hashes.push(hash);
      return hash;
    };
    for (const target of overrides.targetImages ? [] : draft.content.targetImages) {
      target.rawHash = await importFile();
      target.annotatedHash = await importFile();
    }
    for (const signature of overrides.signatures ? [] : draft.content.signatures) {
      signature.pngHash = await importFile();
    }
    await this.dispatch(createDrafts([draft]));
    for (const hash of hashes) await this.dispatch(releaseEvidence(hash));
    return draft;
  }

  /** Returns the record's id. */
  async sealSession(overrides: Partial<SessionContent> = {}): Promise<string> {
    const { content } = await this.createSignedDraft(overrides);
    await this.dispatch(sealDraft(content.id));
    return content.id;
  }

  private createStore(): AppStore {
    const { signal } = this.process;
    const { credentials, files, http, network, storage } = this.services;
    const services: PlatformServices = {
      ...this.services,
      credentials: haltOnAbort(credentials, signal),
      files: haltOnAbort(files, signal),
      http: haltOnAbort(http, signal),
      network: haltOnAbort(network, signal),
      storage: haltOnAbort(storage, signal),
    };
    const store = createAppStore(services);
    const unsubscribe = network.subscribe((isConnected) =>
      store.dispatch(handleConnectivityChange(isConnected)),
    );
    signal.addEventListener('abort', unsubscribe);
    return store;
  }
}

export async function createSignedInPhone(services = createFakeServices()): Promise<FakePhone> {
  const phone = new FakePhone(services);
  await phone.dispatch(startApp());
  await phone.signIn();
  return phone;
}
