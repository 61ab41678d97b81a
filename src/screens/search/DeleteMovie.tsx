import Trash from 'lucide-react-native/icons/trash';
import { RowCard } from '../../components/Card';
import { ConfirmedRow } from '../../components/ConfirmedRow';
import { useData } from '../../stores/hooks';

/** Only for the owner's own movie: one that a peer sent would come back with their rating. */
export function DeleteMovie({
  movieId,
  onDelete,
}: {
  movieId: string;
  onDelete: () => void;
}) {
  const title = useData(data => data.movies.get(movieId)?.title);
  return (
    !!title && (
      <RowCard danger>
        <ConfirmedRow
          label="Delete this movie"
          icon={Trash}
          danger
          question={`This deletes ${title}, with your rating, your diary entries and its place on your watchlist.`}
          answer="Delete"
          onConfirm={onDelete}
        />
      </RowCard>
    )
  );
}
