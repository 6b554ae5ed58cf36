import { assertNoSource } from './assertNoSource';
import { bundleFunctions } from './bundleFunctions';

const { inputs } = await bundleFunctions('functions/src/index.ts', 'functions/dist');
assertNoSource('functions', Object.keys(inputs), /^(dev|tests|mobile)\//);
console.log('functions: bundled into functions/dist');
