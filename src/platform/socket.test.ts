import {openSocket} from './socket';

const WebSocketMock = jest.fn();
const options = {
  url: 'wss://desk.example.test/w/1/realtime',
  accessToken: 'a1',
  onOpen: jest.fn(),
  onMessage: jest.fn(),
  onClose: jest.fn(),
};

beforeAll(() => {
  Object.assign(globalThis, {WebSocket: WebSocketMock});
});

test('sends the token in a header and not in the URL', () => {
  openSocket(options);

  expect(WebSocketMock).toHaveBeenLastCalledWith(
    'wss://desk.example.test/w/1/realtime',
    null,
    {
      headers: {Authorization: 'Bearer a1'},
    },
  );
});

test('passes on the data of a message event', () => {
  openSocket(options);

  WebSocketMock.mock.instances.at(-1).onmessage({data: '{"revision":7}'});

  expect(options.onMessage).toHaveBeenCalledWith('{"revision":7}');
});
