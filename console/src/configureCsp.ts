import { setNonce } from 'get-nonce';
import { z } from 'zod';

const nonce = document.querySelector<HTMLMetaElement>('meta[property="csp-nonce"]')?.nonce ?? '';

// The modals' scroll lock injects a <style> element, and takes its nonce from get-nonce.
setNonce(nonce);
// Without this, zod probes for `new Function`, which the policy reports as a violation.
z.config({ jitless: true });

export const getStyleNonce = (): string => nonce;
