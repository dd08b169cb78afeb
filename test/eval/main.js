import { AppError, groupBy, sumBy } from '@kilomile/domain';
import { createModelClient } from '@kilomile/server/src/adapters/modelClient.js';
import { ConfigError, readModelConfig } from '@kilomile/server/src/config.js';
import { PHRASINGS, evaluatePhrasing } from './evaluation.js';

// `readModelConfig` requires these, but only the chat model is called.
const UNUSED_VARIABLES = {
  MODEL_VISION: 'unused',
  TRANSCRIPTION_URL: 'http://localhost',
  TRANSCRIPTION_MODEL: 'unused',
};

function summarizeResults(results) {
  const correctCount = results.filter(({ failure }) => failure === null).length;
  return {
    correct: correctCount,
    total: results.length,
    percent: Math.round((100 * correctCount) / results.length),
    meanMs: Math.round(sumBy(results, ({ durationMs }) => durationMs) / results.length),
  };
}

async function runEvaluation(modelClient) {
  const results = [];
  for (const phrasing of PHRASINGS) {
    const startMs = performance.now();
    const failure = await evaluatePhrasing(modelClient, phrasing);
    results.push({ ...phrasing, failure, durationMs: performance.now() - startMs });
    if (failure) console.log(`${phrasing.assistant}: "${phrasing.question}": ${failure}`);
  }

  const groups = [...groupBy(results, (result) => result.expectedIntent.type), ['all', results]];
  console.table(Object.fromEntries(groups.map(([name, group]) => [name, summarizeResults(group)])));
}

try {
  await runEvaluation(createModelClient(readModelConfig({ ...process.env, ...UNUSED_VARIABLES })));
} catch (error) {
  if (error instanceof ConfigError) console.error(error.message);
  else if (error instanceof AppError) console.error(`MODEL_URL failed: ${error.cause?.code}`);
  else throw error;
  process.exitCode = 1;
}
