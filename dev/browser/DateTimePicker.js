export function DateTimePicker({ mode, value, label, colorScheme, onChange }) {
  return (
    <input
      autoFocus
      type={mode}
      aria-label={`${label} picker`}
      defaultValue={value}
      onChange={(event) => event.target.value && onChange(event.target.value)}
      style={{ colorScheme, padding: 12, fontSize: 16, borderRadius: 12, borderWidth: 1 }}
    />
  );
}
