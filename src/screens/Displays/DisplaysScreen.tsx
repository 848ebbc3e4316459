import Monitor from 'lucide-react-native/icons/monitor';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Button, IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAsk } from '../../components/useAsk';
import type { Display } from '../../domain/display/display';
import { useDisplaySearch } from '../../hooks/useDisplaySearch';
import { useAppSelector } from '../../hooks/useStore';
import { selectConnectedDisplayCount, selectDisplays } from '../../redux/slices/displays';
import { DisplayCard } from './DisplayCard';
import { DisplaySheet } from './DisplaySheet';
import { JoinWifiNotice, Nearby, NoneFoundNotice } from './Nearby';

export function DisplaysScreen(): ReactElement {
  const displays = useAppSelector(selectDisplays);
  const connected = useAppSelector(selectConnectedDisplayCount);
  const { status, found } = useDisplaySearch();
  const { ask, dialog } = useAsk();
  const [editing, setEditing] = useState<Display | 'new' | null>(null);
  const add = { label: 'Add by address', icon: Plus, onPress: () => setEditing('new') };
  const empty = displays.length === 0;
  const noneFound = status === 'overdue' && found.length === 0 && connected === 0;
  const searching = status === 'searching' || status === 'overdue';

  return (
    <Screen
      title="Displays"
      subtitle={empty ? undefined : `${connected} of ${displays.length} connected`}
      actions={!empty && <IconButton {...add} look="header" />}
    >
      {status === 'noWifi' && <JoinWifiNotice />}
      {empty && (
        <EmptyState
          icon={Monitor}
          tone="violet"
          title="No displays yet"
          detail="Show the clocks and the score to the whole pool. A display that is waiting shows its address."
        >
          <Button {...add} />
        </EmptyState>
      )}
      {noneFound && <NoneFoundNotice />}
      {displays.map(display => (
        <DisplayCard key={display.id} display={display} ask={ask} onEdit={setEditing} />
      ))}
      {searching && !noneFound && <Nearby found={found} saved={displays} />}
      {editing && (
        <DisplaySheet
          display={editing === 'new' ? null : editing}
          onClose={() => setEditing(null)}
        />
      )}
      {dialog}
    </Screen>
  );
}
