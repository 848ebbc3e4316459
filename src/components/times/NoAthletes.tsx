import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { EmptyState } from '../EmptyState';

export const NO_ATHLETES = 'Add athletes to log times.';

export function NoAthletes(): ReactElement {
  return <EmptyState icon={Users} tone="violet" title={NO_ATHLETES} />;
}
