import fc from 'fast-check';

fc.configureGlobal({ seed: 1721, numRuns: 200 });
