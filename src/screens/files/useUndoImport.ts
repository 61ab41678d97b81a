import Undo from 'lucide-react-native/icons/undo-2';
import { useQuestion } from '../../components/useQuestion';
import { useFoyer } from '../../stores/hooks';

export const useUndoImport = () =>
  useQuestion({
    icon: Undo,
    title: 'Undo your last import?',
    text: 'What it added is removed, and what it replaced comes back. Whatever you have changed since stays.',
    answer: 'Undo import',
    onConfirm: useFoyer().imports.undo,
  });
