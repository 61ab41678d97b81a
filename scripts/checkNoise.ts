/** Replays Noise test vectors, in Cacophony's JSON format, through our handshakes. */
import { equal } from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import {
  PATTERNS,
  protocolName,
  startHandshake,
  type Pattern,
} from '../src/exchange/channel/noise';
import { finish } from './finish';

const bytes = z.hex().transform(hexToBytes);

const fileSchema = z.object({
  vectors: z.array(z.looseObject({ protocol_name: z.string() })),
});

const vectorSchema = z.object({
  init_prologue: bytes,
  init_static: bytes.optional(),
  init_remote_static: bytes.optional(),
  init_ephemeral: bytes,
  resp_prologue: bytes,
  resp_static: bytes.optional(),
  resp_ephemeral: bytes.optional(),
  handshake_hash: z.hex(),
  messages: z.array(z.object({ payload: z.hex(), ciphertext: z.hex() })).min(3),
});

type Step = (bytes: Uint8Array) => Uint8Array;

function replay(pattern: Pattern, vector: z.infer<typeof vectorSchema>) {
  const party = (side: 'init' | 'resp') =>
    startHandshake(pattern, {
      isInitiator: side === 'init',
      prologue: vector[`${side}_prologue`],
      staticSecret: vector[`${side}_static`],
      ephemeralSecret: vector[`${side}_ephemeral`],
      remoteKey: side === 'init' ? vector.init_remote_static : undefined,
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
  let turn = 0;
  for (; !initiator.isFinished(); turn++) {
    const [from, to] = initiator.isOurTurn()
      ? [initiator, responder]
      : [responder, initiator];
    pass(
      turn,
      payload => finish(from.write(payload)),
      message => finish(to.read(message)),
    );
  }

  const ends = [initiator.finish(), responder.finish()];
  ends.forEach(({ hash }) =>
    equal(
      bytesToHex(hash),
      vector.handshake_hash,
      'The handshake hash differs.',
    ),
  );
  for (; turn < vector.messages.length; turn++) {
    const [from, to] =
      turn % 2 === 0 || pattern === 'X' ? ends : ends.toReversed();
    pass(turn, from!.sending.encrypt, to!.receiving.decrypt);
  }
  console.log(
    `${protocolName(pattern)}: ${vector.messages.length} messages and the handshake hash match.`,
  );
}

function check(path: string | undefined) {
  if (!path) {
    throw new Error('Usage: npm run check:noise -- VECTORS.json');
  }
  const { vectors } = fileSchema.parse(JSON.parse(readFileSync(path, 'utf8')));
  for (const pattern of Object.keys(PATTERNS) as Pattern[]) {
    const name = protocolName(pattern);
    const ours = vectors.filter(vector => vector.protocol_name === name);
    if (ours.length === 0) {
      throw new Error(`${path} has no vector for ${name}.`);
    }
    ours.forEach(vector => replay(pattern, vectorSchema.parse(vector)));
  }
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
