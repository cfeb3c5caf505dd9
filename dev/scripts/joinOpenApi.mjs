// Joins the resource files in server/openapi/ into server/openapi.yaml.
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {parseDocument} from 'yaml';

const SOURCE_DIRECTORY = 'server/openapi';
const BASE_FILE_NAME = 'base.yaml';
const SECTIONS = [
  ['paths'],
  ['components', 'parameters'],
  ['components', 'responses'],
  ['components', 'schemas'],
];

function readDocument(fileName) {
  const document = parseDocument(readFileSync(`${SOURCE_DIRECTORY}/${fileName}`, 'utf8'));
  if (document.errors.length > 0) {
    throw new Error(`${fileName}: ${document.errors[0].message}`);
  }
  return document;
}

const output = readDocument(BASE_FILE_NAME);
for (const fileName of readdirSync(SOURCE_DIRECTORY).filter(name => name !== BASE_FILE_NAME)) {
  const resource = readDocument(fileName);
  for (const section of SECTIONS) {
    for (const {key, value} of resource.getIn(section)?.items ?? []) {
      if (output.hasIn([...section, key.value])) {
        throw new Error(`${fileName} redefines ${section.join('.')}.${key.value}`);
      }
      output.setIn([...section, key.value], value);
    }
  }
}
writeFileSync(
  'server/openapi.yaml',
  output.toString({lineWidth: 100, flowCollectionPadding: false}),
);
