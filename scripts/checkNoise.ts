/** Replays Noise test vectors, in Cacophony's JSON format, through our handshake. */
import { equal } from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { NOISE_PROTOCOL, startHandshake } from '../src/exchange/channel/noise';

const bytes = z.hex().transform(hexToBytes);

const fileSchema = z.object({
  vectors: z.array(z.looseObject({ protocol_name: z.string() })),
});

const vectorSchema = z.object({
  init_prologue: bytes,
  init_static: bytes,
  init_ephemeral: bytes,
  resp_prologue: bytes,
  resp_static: bytes,
  resp_ephemeral: bytes,
  handshake_hash: z.hex(),
  messages: z.array(z.object({ payload: z.hex(), ciphertext: z.hex() })).min(3),
});

type Step = (bytes: Uint8Array) => Uint8Array;

function replay(vector: z.infer<typeof vectorSchema>) {
  const party = (side: 'init' | 'resp') =>
    startHandshake({
      isInitiator: side === 'init',
      prologue: vector[`${side}_prologue`],
      staticSecret: vector[`${side}_static`],
      ephemeralSecret: vector[`${side}_ephemeral`],
    });

  function pass(turn: number, write: Step, read: Step) {
    const { payload, ciphertext } = vector.messages[turn]!;
    const written = write(hexToBytes(payload));
    equal(
      bytesToHex(written),
      ciphertext,
      `Message ${turn + 1} is written wrongly.`,
    );
    equal(
      bytesToHex(read(written)),
      payload,
      `Message ${turn + 1} is read wrongly.`,
    );
  }

  const [initiator, responder] = [party('init'), party('resp')];
  pass(0, initiator.write, responder.read);
  pass(1, responder.write, initiator.read);
  pass(2, initiator.write, responder.read);

  const ends = [initiator.finish(), responder.finish()];
  ends.forEach(({ hash }) =>
    equal(
      bytesToHex(hash),
      vector.handshake_hash,
      'The handshake hash differs.',
    ),
  );
  for (let turn = 3; turn < vector.messages.length; turn++) {
    const [from, to] = turn % 2 === 0 ? ends : ends.toReversed();
    pass(turn, from!.sending.encrypt, to!.receiving.decrypt);
  }
  console.log(
    `${NOISE_PROTOCOL}: ${vector.messages.length} messages and the handshake hash match.`,
  );
}

function check(path: string | undefined) {
  if (!path) {
    throw new Error('Usage: npm run check:noise -- VECTORS.json');
  }
  const vectors = fileSchema
    .parse(JSON.parse(readFileSync(path, 'utf8')))
    .vectors.filter(vector => vector.protocol_name === NOISE_PROTOCOL);
  if (vectors.length === 0) {
    throw new Error(`${path} has no vector for ${NOISE_PROTOCOL}.`);
  }
  vectors.forEach(vector => replay(vectorSchema.parse(vector)));
}

try {
  check(process.argv[2]);
} catch (error) {
  console.error(
    error instanceof z.ZodError
      ? z.prettifyError(error)
      : (error as Error).message,
  );
  process.exitCode = 1;
}
