/** Why a file cannot be read or made, in words for the owner. */
export class Refusal extends Error {}

export const messageOf = (error: unknown, otherwise: string) =>
  error instanceof Refusal ? error.message : otherwise;
