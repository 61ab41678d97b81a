import fc from 'fast-check';

// A fixed seed, so that a run never fails by chance. Set SEED to try others.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 1) });

export default fc;
