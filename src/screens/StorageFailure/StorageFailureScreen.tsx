import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactElement } from 'react';
import { Platform, ScrollView } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { layout } from '../../components/layout';
import { useAppDispatch } from '../../hooks/useStore';
import { loadStoredData, type StorageFault } from '../../redux/slices/storage';

const UNREADABLE_ADVICE = Platform.select({
  web: 'It may be open in another tab. Close that tab, then reload this one.',
  default:
    'Free some space and try again. If it still fails, the file is damaged; reinstalling the app would start it empty.',
});

const MESSAGES: Record<StorageFault, { title: string; advice: string }> = {
  newer: {
    title: 'Your data is from a newer version',
    advice: 'Update the app to open it.',
  },
  upgradeFailed: {
    title: 'Your data could not be upgraded',
    advice: 'Free some space and try again, or go back to the earlier version.',
  },
  unreadable: { title: 'Your data could not be opened', advice: UNREADABLE_ADVICE },
};

export function StorageFailureScreen({
  fault,
  detail,
}: {
  fault: StorageFault;
  detail: string;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { title, advice } = MESSAGES[fault];
  return (
    <ScrollView contentContainerStyle={[layout.page, layout.grow, layout.centre]}>
      <Card>
        <EmptyState
          icon={DatabaseZap}
          tone="red"
          title={title}
          detail={`${advice} Nothing has been erased.`}
        >
          <Button label="Try again" onPress={() => dispatch(loadStoredData())} />
          <AppText variant="caption" muted centred selectable>
            {detail}
          </AppText>
        </EmptyState>
      </Card>
    </ScrollView>
  );
}
