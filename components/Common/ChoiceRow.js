import {ListRow} from './ListRow';
import {SelectionMark} from './SelectionMark';

/** A `ListRow` that is a radio button, or a checkbox with `role="checkbox"`. */
export function ChoiceRow({isSelected, ...rowProps}) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      hasChevron={false}
      value={<SelectionMark isSelected={isSelected} />}
      {...rowProps}
    />
  );
}
