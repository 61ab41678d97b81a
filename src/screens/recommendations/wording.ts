export const CANDIDATE_NAMES = {
  safeBets: 'Safe bets',
  longShots: 'Long shots',
};

export const ALGORITHM_SUMMARIES = {
  ucf: 'Finds the people who rate most like you, and predicts your stars from theirs.',
  content:
    'Matches genres, directors and actors to the movies you rated above your average.',
  mf: 'Learns patterns of taste from every rating on your phone, and predicts your stars from them.',
};
