import { PushedScreen } from '../common/Screen';
import { PeopleList } from './PeopleList';

export function PeopleScreen() {
  return (
    <PushedScreen title="People">
      <PeopleList />
    </PushedScreen>
  );
}
