import { OPENING_BYTES, type Files } from '../src/ports/Files';

const bytesOf = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

export const browserFiles: Files = {
  pick: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
      });
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        resolve(
          file
            ? {
                name: file.name,
                size: file.size,
                async read(vet) {
                  vet?.(await bytesOf(file.slice(0, OPENING_BYTES)));
                  return bytesOf(file);
                },
              }
            : null,
        );
      };
      input.click();
    }),

  async share({ name, mimeType, pieces }) {
    const href = URL.createObjectURL(new Blob([...pieces], { type: mimeType }));
    Object.assign(document.createElement('a'), {
      href,
      download: name,
    }).click();
    setTimeout(() => URL.revokeObjectURL(href), 60_000);
    return 'shared';
  },

  // A download leaves no copy behind.
  async clearShared() {},
};
