import TcpSocket from 'react-native-tcp-socket';
import { CONNECT_TIMEOUT_MS, type DisplayTransport } from './transport';

export const socketTransport: DisplayTransport = {
  connect({ host, port }, { onOpen, onText, onLost }) {
    const socket = new TcpSocket.Socket();
    socket.setNoDelay(true);
    socket.on('connect', onOpen);
    socket.on('data', data => onText(data.toString()));
    socket.on('end', onLost).on('error', onLost).on('close', onLost);
    // Unless it is told otherwise, Android routes around a WiFi network that has no internet.
    socket.connect({ host, port, interface: 'wifi', connectTimeout: CONNECT_TIMEOUT_MS });
    return {
      write: (line, onTaken) => void socket.write(line, 'utf8', onTaken),
      close: () => void socket.removeAllListeners().destroy(),
    };
  },
};
