// Only the native module is faked, as patched for Android and over real sockets. The library's own
// JavaScript runs on top of it.
import { Socket } from 'node:net';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { failTest } from '../support/failTest';
import { hasWifi } from './netinfo';

const LOOPBACK = '127.0.0.1';
const sockets = new Map<number, Socket>();

const emit = (event: string, id: number, details = {}) =>
  void Promise.resolve().then(() => DeviceEventEmitter.emit(event, { id, ...details }));

function socketFor(id: number) {
  if (!sockets.has(id)) throw failTest(`The app would crash: No socket with id ${id}`);
  return sockets.get(id);
}

function destroy(id: number) {
  socketFor(id).destroy();
  emit('close', id, { hadError: false });
}

NativeModules.TcpSockets = {
  connect(id: number, host: string, port: number, options) {
    if (host !== LOOPBACK) throw failTest(`A test may reach only ${LOOPBACK}, not ${host}`);
    const socket = new Socket({ allowHalfOpen: true });
    sockets.set(id, socket);
    if (options.interface === 'wifi' && !hasWifi()) {
      return emit('error', id, { error: 'Interface wifi unreachable' });
    }
    let connected = false;
    socket.on('data', data => emit('data', id, { data: data.toString('base64') }));
    socket.on('end', () => emit('end', id));
    // A read error is swallowed; only the next write fails.
    socket.on('error', ({ message }) => connected || emit('error', id, { error: message }));
    socket.connect(port, LOOPBACK, () => {
      connected = true;
      emit('connect', id, { connection: { remoteAddress: host, remotePort: port } });
    });
  },
  write(id: number, base64: string, msgId: number) {
    socketFor(id).write(base64, 'base64', failure => {
      emit('written', id, { msgId, err: failure?.message });
      if (failure) emit('error', id, { error: failure.message });
    });
  },
  setNoDelay: (id: number, noDelay: boolean) => socketFor(id).setNoDelay(noDelay),
  end: destroy,
  destroy,
  addListener() {},
  removeListeners() {},
};

export default require('react-native-tcp-socket');
