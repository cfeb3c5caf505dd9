// Analyzes every labelled clip of a directory and prints the accuracy metrics.
import {execFile} from 'node:child_process';
import {existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import {basename, join} from 'node:path';
import {Readable} from 'node:stream';
import {parseArgs, promisify} from 'node:util';

import {computeMetrics} from './analysisMetrics.mjs';
import {environment} from './environment.mjs';
import {buildBinaries, getBinaryPath} from './processes.mjs';

const USAGE =
  'usage: npm run evaluate -- DIRECTORY [--observations DIRECTORY] [--predictions DIRECTORY] [--json]\n' +
  'The first DIRECTORY must hold clips/ and labels/.';

// Clips from venues on which no network was trained.
const UNSEEN_CLIP_NAMES = [
  'beach_endline_03',
  'beach_endline_04',
  'indoor_endline_01',
  'indoor_endline_05',
  'indoor_side_05',
];

const {values: options, positionals} = parseArgs({
  allowPositionals: true,
  options: {observations: {type: 'string'}, predictions: {type: 'string'}, json: {type: 'boolean'}},
});
const footageDirectory = positionals[0] ?? environment.FOOTAGE_DIRECTORY;

function buildObservationArguments(name) {
  if (!options.observations) {
    return [];
  }
  const path = join(options.observations, `${name}.observations`);
  return [existsSync(path) ? '--load-observations' : '--save-observations', path];
}

async function analyzeClip(labelFileName) {
  const name = basename(labelFileName, '.json');
  const label = JSON.parse(readFileSync(join(footageDirectory, 'labels', labelFileName), 'utf8'));
  const videoPath = join(footageDirectory, 'clips', label.video);
  const {stdout} = await promisify(execFile)(
    getBinaryPath('rallyline'),
    ['analyze', '--discipline', label.discipline, ...buildObservationArguments(name), videoPath],
    {env: environment, maxBuffer: Infinity},
  );
  if (options.predictions) {
    writeFileSync(join(options.predictions, labelFileName), stdout);
  }
  return {name, label, prediction: JSON.parse(stdout)};
}

function formatMetric(metric) {
  return metric ? `${metric.value.toFixed(3)} (${metric.numerator}/${metric.denominator})` : '';
}

function printReport({clips, total, unseen}) {
  for (const [clipName, metrics] of Object.entries(clips)) {
    const errors = Object.entries(metrics)
      .filter(([, metric]) => metric.value < 1)
      .map(([name, metric]) => `${name} ${metric.numerator}/${metric.denominator}`);
    console.log(`${clipName}: ${errors.join(', ') || 'no errors'}`);
  }
  const formatRow = (...cells) =>
    cells
      .map(cell => cell.padEnd(24))
      .join('')
      .trimEnd();
  console.log(`\n${formatRow('Metric', 'All clips', 'Unseen venues')}`);
  for (const name of Object.keys(total)) {
    console.log(formatRow(name, formatMetric(total[name]), formatMetric(unseen[name])));
  }
}

// npm runs scripts in the project's root, and INIT_CWD is where the user's relative paths start.
process.chdir(process.env.INIT_CWD ?? '.');
if (!footageDirectory || !existsSync(join(footageDirectory, 'labels'))) {
  console.error(USAGE);
  process.exit(2);
}
for (const outputDirectory of [options.observations, options.predictions].filter(Boolean)) {
  mkdirSync(outputDirectory, {recursive: true});
}
await buildBinaries();

const results = await Readable.from(readdirSync(join(footageDirectory, 'labels')))
  .filter(fileName => fileName.endsWith('.json'))
  .map(analyzeClip, {concurrency: availableParallelism()})
  .toArray();
const report = {
  total: computeMetrics(results),
  unseen: computeMetrics(results.filter(({name}) => UNSEEN_CLIP_NAMES.includes(name))),
  clips: Object.fromEntries(results.map(result => [result.name, computeMetrics([result])])),
};
if (options.json) {
  console.log(JSON.stringify(report));
} else {
  printReport(report);
}
