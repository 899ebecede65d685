import { pathToFileURL } from 'node:url';
import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createRequestSender } from '@/data/http';
import { downloadFile, uploadFile } from '@/data/services/files';

import { createHttpTransport } from '../http';
import { DocumentDirectoryPath } from './fileSystemMock';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./fileSystemMock'));
jest.mock('react-native-quick-base64', () => jest.requireActual('./base64Mock'));
jest.mock('react-native-quick-crypto', () => jest.requireActual('node:crypto'));

// axios runs on React Native's own XMLHttpRequest, over the preset's mock of the native module.
jest.mock('axios', () => {
  const { default: XMLHttpRequest } = jest.requireActual(
    'react-native/Libraries/Network/XMLHttpRequest',
  );
  Object.assign(globalThis, { XMLHttpRequest });
  return jest.requireActual('axios');
});

const REQUEST_ID = 1;

const nativeNetworking = NativeModules.Networking;
const transport = createHttpTransport('https://rangeseal.test');
const sendRequest = createRequestSender(transport);

/** Makes the native module emit `events` for the next request. */
function answerWithEvents(events: Record<string, unknown[]>) {
  nativeNetworking.sendRequest.mockImplementationOnce(
    async (_request: unknown, setRequestId: (id: number) => void) => {
      setRequestId(REQUEST_ID);
      // A native event never arrives before `send` has returned.
      await Promise.resolve();
      for (const [name, values] of Object.entries(events)) {
        DeviceEventEmitter.emit(name, [REQUEST_ID, ...values]);
      }
    },
  );
}

function answerWithBody(body: string) {
  answerWithEvents({
    didReceiveNetworkResponse: [200, {}],
    didReceiveNetworkData: [body],
    didCompleteNetworkResponse: [null],
  });
}

function uploadPhoto() {
  return uploadFile(sendRequest, 'hash', transport.createFileBody('a.img'), jest.fn());
}

it('gives the native module the URI of an upload, with the Content-Type that Android requires', async () => {
  answerWithBody('{"sha256":"hash"}');

  await uploadPhoto();

  expect(nativeNetworking.sendRequest.mock.lastCall[0]).toMatchObject({
    url: 'https://rangeseal.test/files/hash',
    data: { uri: pathToFileURL(`${DocumentDirectoryPath}/rangeseal/a.img`).href },
    headers: { 'content-type': 'application/octet-stream' },
  });
});

it('decodes a download, which the native module delivers as base64', async () => {
  answerWithBody('/9j/');

  expect(await downloadFile(sendRequest, 'hash')).toEqual(Uint8Array.of(255, 216, 255));
});

it('reports a failed connection as unreachable', async () => {
  answerWithEvents({ didCompleteNetworkResponse: ['Unable to resolve host'] });

  await expect(uploadPhoto()).rejects.toMatchObject({ failure: { type: 'unreachable' } });
});

it('reports a connection that drops after the status line as unreachable', async () => {
  answerWithEvents({
    didReceiveNetworkResponse: [200, {}],
    didCompleteNetworkResponse: ['unexpected end of stream'],
  });

  await expect(uploadPhoto()).rejects.toMatchObject({ failure: { type: 'unreachable' } });
});

it('cancels the native request when the caller aborts', async () => {
  const controller = new AbortController();
  answerWithEvents({ didReceiveNetworkResponse: [200, {}] });
  const subscription = DeviceEventEmitter.addListener('didReceiveNetworkResponse', () => {
    subscription.remove();
    controller.abort();
  });

  await expect(sendRequest({ url: '/health', signal: controller.signal })).rejects.toThrow(
    'API request failed',
  );

  expect(nativeNetworking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
});
