import SearchX from 'lucide-react-native/icons/search-x';
import { EmptyState } from '../../components/EmptyState';

export function NoMatches() {
  return (
    <EmptyState
      icon={SearchX}
      title="No matches"
      text="Change or clear the filter to see more."
    />
  );
}
