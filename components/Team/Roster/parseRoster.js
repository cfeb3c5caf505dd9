import {MAX_JERSEY} from '../../../constants/volleyball';
import {MAX_NAME_LENGTH} from '../../Common/schemas';
import {normalizeName, parsePlayerLine, parsePosition, splitCells} from './parsePlayerLine';

const COLUMN_HEADINGS = {
  jersey: /^((player )?(#|№|(no|nr|num)\.?|number)|(jersey|shirt|uniform) ?(#|no\.?|number)?)$/i,
  fullName: /^((full|player|athlete) )?name$|^(player|athlete)$/i,
  firstName: /^(first|given)( ?name)?$/i,
  lastName: /^(last|family)( ?name)?$|^surname$/i,
  position: /^(pos\.?|positions?|role)$/i,
};
const BULLET = /^ *[•·*–-] +/;
const LIST_NUMBER = /^ *(\d+)[.)] +/;
const TABLE_RULE = /^[\s|:;,=_-]*$/;
const NUMBER_ONLY = /^\s*#?\d+\s*$/;
// The words before a number in a sentence, as in "Practice at 6".
const SENTENCE_FRAGMENT = / (at|by|for|from|have|in|is|of|on|the|to|until)$/;
const MIN_NUMBERED_LIST_LENGTH = 3;

/** Splits "7 Riley, 12 Jordan" into one line a player. Any other line is returned whole. */
function splitInlineList(line) {
  const items = line.split(/[,;](?: and )?| and /).filter(item => item.trim());
  const isPlayer = item => {
    const {jerseys, name} = parsePlayerLine(item);
    return jerseys.length === 1 && name !== '';
  };
  return items.length > 1 && !line.includes('\t') && items.every(isPlayer) ? items : [line];
}

/** A table copied from a web page has one cell a line. Joins the lines from each number to the next. */
function joinStackedCells(lines) {
  const isStacked =
    NUMBER_ONLY.test(lines[0]) && lines.filter(line => NUMBER_ONLY.test(line)).length > 1;
  if (!isStacked) {
    return lines;
  }
  const rows = [];
  for (const line of lines) {
    if (parsePlayerLine(line).jerseys.length > 0 || rows.length === 0) {
      rows.push([]);
    }
    rows.at(-1).push(line);
  }
  return rows.map(cells => cells.join('\t'));
}

/** Removes "1.", "2.", "3." when they count the lines, since they are then no jersey numbers. */
function removeListNumbers(lines) {
  const numbers = lines.map(line => line.match(LIST_NUMBER)?.[1]).filter(Boolean);
  const isNumberedList =
    numbers.length >= MIN_NUMBERED_LIST_LENGTH &&
    numbers.every((number, index) => Number(number) === index + 1);
  return isNumberedList ? lines.map(line => line.replace(LIST_NUMBER, '')) : lines;
}

/** Returns the index of each known column if `line` is a heading row, otherwise null. */
function parseHeadings(line) {
  const cells = splitCells(line);
  const columns = Object.fromEntries(
    Object.entries(COLUMN_HEADINGS).map(([column, pattern]) => [
      column,
      cells.findIndex(cell => pattern.test(cell)),
    ]),
  );
  // Beside a "Jersey" column, a column headed "#" only counts the rows.
  const namedJerseyIndex = cells.findIndex(
    cell => COLUMN_HEADINGS.jersey.test(cell) && /^(jersey|shirt|uniform)/i.test(cell),
  );
  if (namedJerseyIndex >= 0) {
    columns.jersey = namedJerseyIndex;
  }
  return columns.jersey >= 0 && (columns.fullName >= 0 || columns.firstName >= 0) ? columns : null;
}

function parseTableRow(line, columns) {
  const cells = splitCells(line);
  const getCell = column => cells[columns[column]] ?? '';
  const name = `${getCell('firstName') || getCell('fullName')} ${getCell('lastName')}`;
  return {
    jerseys: (getCell('jersey').replace(/\.0$/, '').match(/\d+/g) ?? []).map(Number),
    name: normalizeName(name),
    position: parsePosition(getCell('position')),
  };
}

function findProblem({jerseys, name}, namesByJersey) {
  const [jersey] = jerseys;
  if (jerseys.length === 0) {
    return 'No jersey number';
  }
  if (jerseys.length > 1) {
    return 'More than one number. Put # before the jersey.';
  }
  if (jersey > MAX_JERSEY) {
    return `Jersey numbers go from 0 to ${MAX_JERSEY}`;
  }
  if (name === '') {
    return 'No name';
  }
  if (SENTENCE_FRAGMENT.test(name)) {
    return 'This doesn’t look like a player';
  }
  if (name.length > MAX_NAME_LENGTH) {
    return `The name is longer than ${MAX_NAME_LENGTH} characters`;
  }
  return namesByJersey.has(jersey) ? `Jersey already used by ${namesByJersey.get(jersey)}` : null;
}

/**
 * Reads a roster pasted from a spreadsheet or a message. Returns the `players` that can be added
 * beside `existingPlayers`, the `rejectedLines` (`{line, problem}`), and the `headingLine` if any.
 */
export function parseRoster(text, existingPlayers = []) {
  const lines = removeListNumbers(
    text
      .replace(/[\ufeff\u200b\u200e\u200f]/g, '')
      .replace(/\u00a0/g, ' ')
      .split(/[\r\n\u2028]+/)
      .filter(line => !TABLE_RULE.test(line))
      .map(line => line.replace(BULLET, '')),
  );
  const headingLine = lines.find(parseHeadings);
  const columns = headingLine && parseHeadings(headingLine);
  const playerLines = columns
    ? lines.filter(line => line !== headingLine)
    : joinStackedCells(lines).flatMap(splitInlineList);

  const namesByJersey = new Map(existingPlayers.map(player => [player.jersey, player.name]));
  const players = [];
  const rejectedLines = [];
  for (const line of playerLines) {
    const isTableRow = columns && splitCells(line).length > 1;
    const fields = isTableRow ? parseTableRow(line, columns) : parsePlayerLine(line);
    const problem = findProblem(fields, namesByJersey);
    if (problem) {
      rejectedLines.push({line, problem});
    } else {
      const {
        jerseys: [jersey],
        name,
        position = 'other',
      } = fields;
      namesByJersey.set(jersey, name);
      players.push({jersey, name, position});
    }
  }
  return {players, rejectedLines, headingLine};
}
