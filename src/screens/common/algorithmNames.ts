export const ALGORITHM_NAMES = {
  ucf: 'User-based CF',
  content: 'Content',
  mf: 'Matrix factorization',
};
