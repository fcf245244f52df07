const INPUT_STYLE = { minHeight: 44, padding: '0 12px', borderRadius: 12, font: '16px sans-serif' };

/** The browser's own date or time input, with the props of NativeDateTimePicker. */
export default function BrowserDateTimePicker({
  label,
  mode,
  value,
  isDark,
  accentColor,
  onChange,
}) {
  const [date, time] = value.split('T');

  function handleChange({ target }) {
    if (target.validity.valid) {
      onChange(mode === 'date' ? `${target.value}T${time}` : `${date}T${target.value}`);
    }
  }

  return (
    <input
      aria-label={label}
      type={mode}
      required
      max={mode === 'date' ? '2099-12-31' : undefined}
      defaultValue={mode === 'date' ? date : time}
      onChange={handleChange}
      style={{
        ...INPUT_STYLE,
        border: `1px solid ${accentColor}`,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
