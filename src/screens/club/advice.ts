import type { Attendance } from '../../exchange/club/attendance';
import type { Terms } from '../../exchange/club/evening';

/** What the owner can do at this point of a club night. */
export function adviceOn(
  { phrase, isExchanging }: Terms,
  { attendees, others, isComplete, isRoomDone }: Attendance,
) {
  if (phrase && attendees.length === 0 && others.length > 0) {
    return 'Nobody nearby has this phrase. If you typed it, check the words and their order.';
  }
  if (!isExchanging) {
    return attendees.length > 0
      ? 'Nothing is sent until you start. Leave out anyone you like.'
      : 'People show here as they join. Nothing is sent until you start.';
  }
  if (isComplete) {
    return phrase
      ? 'That is everyone so far. Anyone who comes late is added.'
      : 'That is everyone.';
  }
  return isRoomDone
    ? 'That is everyone who has joined. Wait for the rest, or end the night.'
    : 'Keep Foyer open. It exchanges with each person once they start too.';
}

/** Why someone in range is not part of the evening. */
export const adviceOnOutsiders = ({ phrase }: Terms) =>
  phrase
    ? 'They have not typed this phrase.'
    : 'They are not at this club night. To take them in, end it and tap Welcome newcomers.';
