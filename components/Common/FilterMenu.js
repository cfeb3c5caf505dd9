import {FilterChip} from './FilterChip';
import {OptionSheet} from './OptionSheet';
import {useSheet} from './useSheet';

/** A chip that shows the selected option and opens the others. The first option is the default. */
export function FilterMenu({
  title,
  options,
  value = null,
  onChange,
  isSelected = value !== (options[0]?.value ?? null),
  disabled,
}) {
  const sheet = useSheet();
  const label = (options.find(option => option.value === value) ?? options[0])?.label;
  return (
    <>
      <FilterChip
        hasMenu
        label={label}
        aria-label={`${title}: ${label}`}
        isSelected={isSelected}
        disabled={disabled}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={title}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
