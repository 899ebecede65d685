export const HOST = '127.0.0.1';

/** `RANGESEAL_PORT_OFFSET` moves every port, so that several stacks can run on one machine. */
export const portOffset = Number(process.env.RANGESEAL_PORT_OFFSET ?? 0);

export function getPorts(offset = portOffset): Record<'api' | 'preview' | 'console', number> {
  return { api: 8000 + offset, preview: 5173 + offset, console: 5174 + offset };
}

export function getLocalUrl(port: number): string {
  return `http://${HOST}:${port}`;
}
