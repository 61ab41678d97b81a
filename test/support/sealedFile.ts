import type { Phone } from './phone';

/** The text of the file that `sender` shares. It must have met each reader. */
export async function sealFor(sender: Phone, readers: Phone[]) {
  const { peers } = sender.data.get();
  await sender.backup.sendSealed(
    readers.map(({ data }) => peers.get(data.get().profile.peerId)!.publicKey!),
  );
  return sender.files.shared.pop()!.pieces.join('');
}

/** Picks the file and accepts it. Gives the step that the import ends on. */
export async function importSealed({ files, imports }: Phone, text: string) {
  imports.reset();
  files.offer('foyer-sealed.json', text);
  await imports.pick();
  await imports.acceptSealed();
  return imports.state.getState().step;
}
