// Shows a scheduled match's start in the visitor's time zone.
const time = document.querySelector('time');

time.textContent = new Date(time.dateTime).toLocaleString('en-US', {
  weekday: 'short',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
});
