import fc from 'fast-check';

fc.configureGlobal({ seed: 20270108, numRuns: 200 });

// The app's services wait for frames, which Node does not have.
globalThis.requestAnimationFrame = setImmediate;
