import { EventEmitter } from 'node:events';

class FakeSocket extends EventEmitter {
  active = true;
  connect = jest.fn();
  disconnect = jest.fn();

  constructor(readonly options) {
    super();
  }
}

let latestSocket: FakeSocket;

export function io(_url, options) {
  latestSocket = new FakeSocket(options);
  return latestSocket;
}

/** Emit on this socket to deliver a server event to the app. */
export function getLatestSocket() {
  return latestSocket;
}
