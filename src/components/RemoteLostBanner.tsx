import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactElement } from 'react';
import { useAppSelector } from '../hooks/useStore';
import { selectRemoteStatus } from '../redux/slices/remote';
import { Notice } from './Notice';

export function RemoteLostBanner(): ReactElement | null {
  if (useAppSelector(selectRemoteStatus) !== 'lost') return null;
  return <Notice tone="red" icon={BluetoothOff} title="Remote lost. Looking for it…" />;
}
