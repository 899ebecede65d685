/** `RANGESEAL_PORT_OFFSET` moves every port, so that several stacks can run on one machine. */
export const portOffset = Number(process.env.RANGESEAL_PORT_OFFSET ?? 0);

export const HOST = '127.0.0.1';
export const previewPort = 5173 + portOffset;

export const apiUrl = `http://${HOST}:${8000 + portOffset}`;
export const previewUrl = `http://${HOST}:${previewPort}`;
export const consoleDevUrl = `http://${HOST}:${5174 + portOffset}/console/`;
