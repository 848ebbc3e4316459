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
import { JoinWifiNotice, Nearby } from './Nearby';

export function DisplaysScreen(): ReactElement {
  const displays = useAppSelector(selectDisplays);
  const connected = useAppSelector(selectConnectedDisplayCount);
  const search = useDisplaySearch();
  const { ask, dialog } = useAsk();
  const [editing, setEditing] = useState<Display | 'new' | null>(null);
  const add = { label: 'Add by address', icon: Plus, onPress: () => setEditing('new') };
  const empty = displays.length === 0;

  return (
    <Screen
      title="Displays"
      subtitle={empty ? undefined : `${connected} of ${displays.length} connected`}
      actions={!empty && <IconButton {...add} look="header" />}
    >
      {search.status === 'noWifi' && <JoinWifiNotice />}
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
      {displays.map(display => (
        <DisplayCard key={display.id} display={display} ask={ask} onEdit={setEditing} />
      ))}
      <Nearby {...search} saved={displays} />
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
