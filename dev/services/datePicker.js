import {format, isValid, parse} from 'date-fns';

const INPUT_MODES = {
  datetime: {type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm"},
  time: {type: 'time', pattern: 'HH:mm'},
};

function InlinePicker({mode, value, onChange}) {
  const {type, pattern} = INPUT_MODES[mode];

  function handleChange(event) {
    const date = parse(event.target.value, pattern, value);
    if (isValid(date)) {
      onChange(date);
    }
  }

  return (
    <input
      aria-label="Date and time"
      type={type}
      defaultValue={format(value, pattern)}
      onChange={handleChange}
      style={{colorScheme: 'dark', fontSize: 17, padding: 14, borderRadius: 12, border: 0}}
    />
  );
}

export const datePicker = {InlinePicker};
